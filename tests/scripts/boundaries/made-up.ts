import { hash } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { range } from 'lodash-es';
import { topology } from 'topojson-server';

import { SOURCE_FILES } from '../../../scripts/boundaries/source';

export function square(west, south, size) {
  return [
    [west, south],
    [west + size, south],
    [west + size, south + size],
    [west, south + size],
    [west, south],
  ];
}

export function closed(corners) {
  return [...corners, corners[0]];
}

/** A ring of evenly spaced corners, each at the distance that `radiusAt` gives for its number. */
export function ringAround([lon, lat], corners, radiusAt) {
  return closed(
    range(corners).map((corner) => {
      const angle = (2 * Math.PI * corner) / corners;
      return [lon + radiusAt(corner) * Math.cos(angle), lat + radiusAt(corner) * Math.sin(angle)];
    }),
  );
}

/**
 * Files in the source's format. Prefecture NN is the towns NN201 and NN202, one north of the other, starting at
 * longitude 100 + NN. Prefecture 01 also has a Northern Territory and a rock with no geometry.
 */
export function madeUpSource() {
  const feature = (code, ring) => ({
    type: 'Feature',
    properties: { N03_007: code },
    geometry: ring && { type: 'Polygon', coordinates: [ring] },
  });
  const contents = SOURCE_FILES.map((name) => {
    const prefCode = name.slice(0, 2);
    const west = 100 + Number(prefCode);
    const features = [
      feature(`${prefCode}201`, square(west, 35, 0.5)),
      feature(`${prefCode}202`, square(west, 35.5, 0.5)),
      ...(prefCode === '01' ? [feature('01696', square(west, 40, 0.5)), feature('01000', null)] : []),
    ];
    return [name, JSON.stringify(topology({ [prefCode]: { type: 'FeatureCollection', features } }))];
  });
  return { files: Object.fromEntries(contents), sha256: hash('sha256', contents.map(([, text]) => text).join('')) };
}

/** Gives each test of the file an empty folder, and returns the function that names paths in it. */
export function scratchFolder() {
  let folder;
  beforeEach(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'machizome-'));
  });
  afterEach(() => rmSync(folder, { recursive: true }));
  return (...names) => path.join(folder, ...names);
}
