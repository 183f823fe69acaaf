import { mkdirSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';

import { ensureBoundaries } from '../../../scripts/boundaries/ensure';
import { boundariesOnDisk } from '../../../scripts/boundaries/read';
import { landArea } from '../../../scripts/boundaries/shapes';
import { madeUpSource, scratchFolder } from './made-up';

const { files, sha256 } = madeUpSource();
const scratch = scratchFolder();

const build = (expected = sha256) =>
  ensureBoundaries({ location: scratch('source'), sha256: expected }, scratch('built'));
const locate = async (point) => (await boundariesOnDisk(scratch('built')).lookup()).locate(point);

async function drawn(level, code) {
  const urls = await boundariesOnDisk(scratch('built')).shapeUrls();
  const { features } = JSON.parse(readFileSync(new URL(urls[level]), 'utf8'));
  return features.find(({ properties }) => properties.code === code);
}

beforeEach(() => {
  mkdirSync(scratch('source'));
  for (const [name, text] of Object.entries(files)) writeFileSync(scratch('source', name), text);
});

describe('the built assets', () => {
  beforeEach(() => build());

  test('find a town', async () => {
    expect(await locate({ lat: 35.7, lon: 113.2 })).toBe('13202');
  });

  test('draw a town with its code as its only property', async () => {
    expect((await drawn('municipality', '13202')).properties).toEqual({ code: '13202' });
  });

  test('draw a prefecture as one polygon over its towns, without its non-areas', async () => {
    const { geometry } = await drawn('prefecture', '01');
    expect(geometry.type).toBe('Polygon');
    expect(landArea(geometry.coordinates)).toBe(0.5);
  });

  test.each(['municipality', 'prefecture'])('draw a non-area under its own code at %s level', async (level) => {
    expect(await drawn(level, '01696')).toBeDefined();
  });

  test('never find a non-area', async () => {
    expect(await locate({ lat: 40.2, lon: 101.2 })).toBeNull();
  });

  test('hold a centroid for each town and prefecture, and nothing else', () => {
    expect(Object.keys(boundariesOnDisk(scratch('built')).centroids())).toHaveLength(47 * 3);
  });

  test('are not built again, so the source is no longer needed', async () => {
    rmSync(scratch('source'), { recursive: true });
    await expect(build()).resolves.toBeUndefined();
  });

  test('are built again when one is missing', async () => {
    rmSync(scratch('built', 'prefectures.geojson'));
    await build();
    expect(await drawn('prefecture', '13')).toBeDefined();
  });

  test('are built again when one is damaged', async () => {
    truncateSync(scratch('built', 'lookup.bin'), 100);
    await build();
    expect(await locate({ lat: 35.7, lon: 113.2 })).toBe('13202');
  });

  test('outlast a failed build from a newer source', async () => {
    await expect(build('the hash of a newer source')).rejects.toThrow('corrupt or changed');
    expect(await locate({ lat: 35.7, lon: 113.2 })).toBe('13202');
  });

  test('are refused when the lookup is cut short', async () => {
    truncateSync(scratch('built', 'lookup.bin'), 100);
    await expect(locate({ lat: 35.7, lon: 113.2 })).rejects.toThrow('cut short');
  });
});

test('a corrupt source leaves nothing behind', async () => {
  writeFileSync(scratch('source', '13.json'), '{}');
  await expect(build()).rejects.toThrow('corrupt or changed');
  expect(readdirSync(scratch())).toEqual(['source']);
});

test('a file that the source folder lacks is named', async () => {
  rmSync(scratch('source', '13.json'));
  await expect(build()).rejects.toThrow(/Could not get the boundary files .*13\.json/);
});

test('reading before a build names the command to run', async () => {
  await expect(locate({ lat: 35.7, lon: 113.2 })).rejects.toThrow('npm run boundaries');
});
