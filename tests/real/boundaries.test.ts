import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { range, sumBy } from 'lodash-es';
import whichPolygon from 'which-polygon';

import { MUNICIPALITIES, PREFECTURES } from '@/lib/areas/catalogue';

import { ASSET_FILES, ASSETS_FOLDER } from '../../scripts/boundaries/files';
import { NON_AREA_CODES } from '../../scripts/boundaries/n03';
import { boundariesOnDisk } from '../../scripts/boundaries/read';
import { landArea, piecesOf, signedArea } from '../../scripts/boundaries/shapes';

const SQUARE_KILOMETRES_PER_SQUARE_DEGREE = 10_000;
const KUNASHIRI = { lat: 44.35, lon: 146.2 };
const boundaries = boundariesOnDisk();

describe.each([
  ['municipality', MUNICIPALITIES],
  ['prefecture', PREFECTURES],
])('at %s level', (level, areas) => {
  const codes = areas.map(({ code }) => code);
  const shapes = JSON.parse(readFileSync(path.join(ASSETS_FOLDER, ASSET_FILES[level]), 'utf8'));
  const query = whichPolygon(shapes);
  const drawnAt = ({ lat, lon }) => query([lon, lat])?.code;

  test('every area and non-area is drawn once', () => {
    expect(shapes.features.map(({ properties }) => properties.code).sort()).toEqual(
      [...codes, ...NON_AREA_CODES].sort(),
    );
  });

  test('no area is drawn much smaller than the smallest village, of 3.47 km²', () => {
    const sizes = shapes.features
      .filter(({ properties }) => codes.includes(properties.code))
      .map(({ geometry }) => sumBy(piecesOf(geometry), landArea) * SQUARE_KILOMETRES_PER_SQUARE_DEGREE);
    expect(Math.min(...sizes)).toBeGreaterThan(3.4);
  });

  test('outer rings run anticlockwise, and holes clockwise', () => {
    const pieces = shapes.features.flatMap(({ geometry }) => piecesOf(geometry));
    const isWound = ([outer, ...holes]) => signedArea(outer) > 0 && holes.every((hole) => signedArea(hole) < 0);
    expect(pieces.filter((piece) => !isWound(piece))).toEqual([]);
  });

  test('inland Honshu has a gap or an overlap at fewer than 1 point in 10,000', () => {
    const grid = range(35.4, 36.6, 0.00317).flatMap((lat) => range(136.8, 139.6, 0.00713).map((lon) => [lon, lat]));
    const faults = grid.filter((position) => query(position, true)?.length !== 1);
    expect(faults.length / grid.length).toBeLessThan(1 / 10_000);
  });

  test('every centroid is inside its own drawn shape', () => {
    expect(codes.filter((code) => drawnAt(boundaries.centroids()[code]) !== code)).toEqual([]);
  });

  test('every centroid is looked up in its own area', async () => {
    const lookup = await boundaries.lookup();
    expect(codes.filter((code) => !lookup.containing(boundaries.centroids()[code])?.startsWith(code))).toEqual([]);
  });

  test('Kunashiri is drawn as a non-area', () => {
    expect(NON_AREA_CODES).toContain(drawnAt(KUNASHIRI));
  });
});

test('Kunashiri is in no municipality', async () => {
  expect((await boundaries.lookup()).locate(KUNASHIRI)).toBeNull();
});

test('only the 1,741 municipalities and 47 prefectures have a centroid', () => {
  expect(Object.keys(boundaries.centroids())).toHaveLength(1741 + 47);
});

test('the assets take at most 10 MB together', () => {
  const bytes = sumBy(readdirSync(ASSETS_FOLDER), (name) => statSync(path.join(ASSETS_FOLDER, name)).size);
  expect(bytes).toBeLessThanOrEqual(10_000_000);
});
