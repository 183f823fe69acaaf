import * as fc from 'fast-check';
import { range } from 'lodash-es';
import whichPolygon from 'which-polygon';

import { openAreaLookup } from '@/lib/areas/lookup';
import { offsetBy } from '@/lib/geo/point';

import { packLookup } from '../../../scripts/boundaries/pack';
import { areaShape, areaShapes } from '../../../scripts/boundaries/shapes';
import { closed, ringAround, square } from '../../scripts/boundaries/made-up';

function open(...shapes) {
  const bytes = packLookup(areaShapes(shapes));
  const read = jest.fn((offset, length) => bytes.subarray(offset, offset + length));
  const lookup = openAreaLookup(read);
  read.mockClear();
  return { ...lookup, read };
}

const west = areaShape('01201', [[square(139, 35, 0.5)]]);
const east = areaShape('01202', [[square(139.5, 35, 0.5)]]);

describe('the polygon that holds a point', () => {
  test('is found two metres from the border, on either side', () => {
    const { containing } = open(west, east);
    const border = { lat: 35.2, lon: 139.5 };
    expect(containing(offsetBy(border, 0, -2))).toBe('01201');
    expect(containing(offsetBy(border, 0, 2))).toBe('01202');
  });

  test('is one of the neighbours for a point exactly on their border', () => {
    expect(['01201', '01202']).toContain(open(west, east).containing({ lat: 35.2, lon: 139.5 }));
  });

  test('is none for a point in its box but outside its outline', () => {
    const diamond = areaShape('01201', [[ringAround([139, 35], 4, () => 0.5)]]);
    expect(open(diamond).containing({ lat: 35.4, lon: 138.6 })).toBeNull();
  });

  test('is found for a point level with one of its corners', () => {
    const diamond = areaShape('01201', [[ringAround([139, 35], 4, () => 0.5)]]);
    expect(open(diamond).containing({ lat: 35, lon: 139 })).toBe('01201');
  });

  test('can be a far island of the town', () => {
    const town = areaShape('01201', [[square(139, 35, 0.5)], [square(153, 24, 0.01)]]);
    expect(open(town).containing({ lat: 24.005, lon: 153.005 })).toBe('01201');
  });

  test('is none in a hole', () => {
    const town = areaShape('01201', [[square(139, 35, 0.5), square(139.2, 35.2, 0.1)]]);
    expect(open(town).containing({ lat: 35.25, lon: 139.25 })).toBeNull();
  });

  test('is the enclave, not the town around it', () => {
    const around = areaShape('01201', [[square(139, 35, 0.5), square(139.2, 35.2, 0.1)]]);
    const { containing } = open(around, areaShape('01202', [[square(139.2, 35.2, 0.1)]]));
    expect(containing({ lat: 35.25, lon: 139.1 })).toBe('01201');
    expect(containing({ lat: 35.25, lon: 139.25 })).toBe('01202');
  });

  test('does not depend on earlier lookups where two polygons overlap', () => {
    const overlapping = areaShape('02201', [[square(139.49, 35, 0.5)]]);
    const [fromWest, fromEast] = [139.1, 139.9].map((lon) => {
      const { containing } = open(west, overlapping);
      containing({ lat: 35.2, lon });
      return containing({ lat: 35.2, lon: 139.495 });
    });
    expect(fromWest).toBe(fromEast);
  });

  test('is the one that which-polygon finds, on a ragged coast of many edges', async () => {
    const ragged = (radius) =>
      ringAround([139, 35], 500, (corner) => radius * (1 + ((corner * 7) % 11) / 20)).map((position) =>
        position.map((degrees) => Number(degrees.toFixed(5))),
      );
    const shapes = [areaShape('01201', [[ragged(0.2), ragged(0.1)]]), areaShape('01202', [[ragged(0.1)]])];
    const { containing } = open(...shapes);
    const reference = whichPolygon(areaShapes(shapes));
    const offset = fc.noBias(fc.integer({ min: -3e6, max: 3e6 })).map((steps) => steps / 1e7);

    await fc.assert(
      fc.property(offset, offset, (northward, eastward) => {
        const [lat, lon] = [35 + northward, 139 + eastward];
        expect(containing({ lat, lon })).toBe(reference([lon, lat])?.code ?? null);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('a point outside every polygon', () => {
  test.each([
    ['north', { lat: 35.5, lon: 139.2 }, 1, 0],
    ['south', { lat: 35, lon: 139.2 }, -1, 0],
    ['east', { lat: 35.2, lon: 139.5 }, 0, 1],
    ['west', { lat: 35.2, lon: 139 }, 0, -1],
    ['north-east', { lat: 35.5, lon: 139.5 }, Math.SQRT1_2, Math.SQRT1_2],
  ])('is in the town up to 200 m off its %s shore', (_, shore, northward, eastward) => {
    const { locate } = open(west);
    expect(locate(offsetBy(shore, 198 * northward, 198 * eastward))).toBe('01201');
    expect(locate(offsetBy(shore, 202 * northward, 202 * eastward))).toBeNull();
  });

  test('is held by no polygon, however near', () => {
    expect(open(west).containing(offsetBy({ lat: 35.2, lon: 139 }, 0, -5))).toBeNull();
  });

  test('is in the town on the nearer bank of a river', () => {
    const { locate } = open(west, areaShape('01202', [[square(139.502, 35, 0.5)]]));
    expect(locate({ lat: 35.2, lon: 139.5009 })).toBe('01201');
    expect(locate({ lat: 35.2, lon: 139.5011 })).toBe('01202');
  });

  test('is in reach of a shore that repeats a corner', () => {
    const town = areaShape('01201', [[closed(square(139, 35, 0.5))]]);
    expect(open(town).locate(offsetBy({ lat: 35, lon: 139 }, -100, 0))).toBe('01201');
  });

  test.each([
    { lat: 0, lon: 0 },
    { lat: 90, lon: 139 },
    { lat: -35.2, lon: -139.2 },
  ])('is in no town at $lat, $lon', (point) => {
    expect(open(west).locate(point)).toBeNull();
  });
});

describe('reading', () => {
  const row = range(200).map((i) => areaShape(String(10_000 + i), [[square(130 + i / 10, 35, 0.1)]]));
  const middleOfTown = (i) => ({ lat: 35.05, lon: 130.05 + i / 10 });

  test('takes only the polygon whose box holds the point', () => {
    const { locate, read } = open(...row);
    expect(locate(middleOfTown(7))).toBe('10007');
    expect(read).toHaveBeenCalledTimes(1);
  });

  test('takes a polygon once while the points stay near it', () => {
    const { locate, read } = open(...row);
    [7, 8, 7, 8].map(middleOfTown).forEach(locate);
    expect(read).toHaveBeenCalledTimes(2);
  });

  test('does not keep every polygon of a long journey', () => {
    const { locate, read } = open(...row);
    range(200).map(middleOfTown).forEach(locate);
    expect(locate(middleOfTown(0))).toBe('10000');
    expect(read).toHaveBeenCalledTimes(201);
  });

  test('accepts bytes at an odd offset in a larger buffer', () => {
    const padded = Uint8Array.of(0, 0, 0, ...packLookup(areaShapes([west, east])), 0);
    const lookup = openAreaLookup((offset, length) => padded.subarray(3 + offset, 3 + offset + length));
    expect(lookup.locate({ lat: 35.2, lon: 139.7 })).toBe('01202');
  });
});
