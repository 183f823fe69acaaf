import { range } from 'lodash-es';

import { drawingOf } from '../../../scripts/boundaries/drawing';
import { areaShape, landArea, signedArea } from '../../../scripts/boundaries/shapes';
import { closed, ringAround, square } from './made-up';

const drawn = (...shapes) => drawingOf(shapes).features.map(({ geometry }) => geometry.coordinates);

test('a smooth coast loses most of its corners and keeps its land', () => {
  const coast = ringAround([139, 35], 5000, () => 0.1);
  const [piece] = drawn(areaShape('01201', [[coast]]));
  expect(piece[0].length).toBeLessThan(200);
  expect(landArea(piece) / landArea([coast])).toBeGreaterThan(0.99);
});

test('an islet 200 m across keeps its form beside a large mainland', () => {
  const islet = ringAround([141, 35], 100, () => 0.001);
  const [pieces] = drawn(areaShape('01201', [[square(139, 35, 1)], [islet]]));
  expect(landArea(pieces[1]) / landArea([islet])).toBeGreaterThan(0.9);
});

test('neighbours of different sizes keep the same corners along their border', () => {
  const border = range(501).map((i) => [139 + 0.002 * Math.sin(i / 20), 35 + i / 10_000]);
  const large = areaShape('01201', [[closed([...border, [138, 35]])]]);
  const small = areaShape('01202', [[closed([...border, [139.05, 35.025]])]]);

  const [west, east] = drawn(large, small).map(
    ([ring]) => new Set(ring.filter(([lon]) => Math.abs(lon - 139) < 0.01).map(String)),
  );

  expect(west.size).toBeLessThan(border.length);
  expect(west).toEqual(east);
});

test('outer rings run anticlockwise, and holes clockwise', () => {
  const [[outer, hole]] = drawn(areaShape('01201', [[square(139, 35, 1).reverse(), square(139.2, 35.2, 0.1)]]));
  expect(signedArea(outer)).toBeCloseTo(1);
  expect(signedArea(hole)).toBeCloseTo(-0.01);
});
