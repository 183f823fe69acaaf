import { File, Paths } from 'expo-file-system';

import { createBoundaries } from '@/device/boundaries';
import { openAreaLookup } from '@/lib/areas/lookup';

jest.mock('@/lib/areas/lookup', () => ({ openAreaLookup: jest.fn(() => ({})) }));
jest.mock('@/device/boundary-assets', () => ({
  boundaryAssets: {
    lookup: () => 'lookup.bin',
    municipalities: () => 'municipalities.geojson',
    prefectures: () => 'prefectures.geojson',
  },
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: mockAssetFile(name).uri }) }) },
}));

const mockAssetFile = (name) => new File(Paths.cache, name);

beforeEach(() => mockAssetFile('lookup.bin').write(Uint8Array.of(10, 11, 12, 13, 14)));

test('the lookup reads just the bytes that it asks for, in any order', async () => {
  await createBoundaries().lookup();

  const [read] = openAreaLookup.mock.lastCall;
  expect([...read(3, 2), ...read(0, 1)]).toEqual([13, 14, 10]);
});

test('overlapping calls get the same lookup', async () => {
  const boundaries = createBoundaries();

  const [first, second] = await Promise.all([boundaries.lookup(), boundaries.lookup()]);

  expect(first).toBe(second);
});

test('a lookup that failed to load is tried again', async () => {
  const boundaries = createBoundaries();
  mockAssetFile('lookup.bin').delete();
  await expect(boundaries.lookup()).rejects.toThrow();

  mockAssetFile('lookup.bin').create();

  await expect(boundaries.lookup()).resolves.toBeDefined();
});

test("each level's shapes are at a file URL", async () => {
  expect(await createBoundaries().shapeUrls()).toEqual({
    municipality: mockAssetFile('municipalities.geojson').uri,
    prefecture: mockAssetFile('prefectures.geojson').uri,
  });
});

test('the shapes for an export are those that the map draws', async () => {
  const shapes = { type: 'FeatureCollection', features: [] };
  await mockAssetFile('municipalities.geojson').write(JSON.stringify(shapes));

  expect(await createBoundaries().municipalityShapes()).toEqual(shapes);
});
