import { execFileSync } from 'node:child_process';

import { MUNICIPALITIES } from '@/lib/areas/catalogue';
import { openAreaLookup } from '@/lib/areas/lookup';

import { assetsOf } from '../../../scripts/boundaries/assets';

/** Made in a process of its own, because d3-delaunay is an .mjs file, which this Jest project does not load. */
function roughShapes() {
  const script = "JSON.stringify(require('./dev/boundaries/rough-shapes').roughShapes())";
  return JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', '--print', script], { maxBuffer: Infinity }));
}

let lookup;
let centroids;

beforeAll(() => {
  const assets = assetsOf(roughShapes());
  lookup = openAreaLookup((offset, length) => assets['lookup.bin'].subarray(offset, offset + length));
  centroids = JSON.parse(assets['centroids.json']);
});

test('every municipality has land of its own on the rough map', () => {
  expect(MUNICIPALITIES.filter(({ code }) => lookup.containing(centroids[code]) !== code)).toEqual([]);
});

test('the middle of Fukuoka is in Fukuoka', () => {
  expect(lookup.locate({ lat: 33.58, lon: 130.4 })).toBe('40130');
});

test('the middle of Sagami Bay is at sea', () => {
  expect(lookup.locate({ lat: 35.1, lon: 139.35 })).toBeNull();
});
