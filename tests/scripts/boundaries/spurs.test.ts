import { areaShape } from '../../../scripts/boundaries/shapes';
import { withoutSpurs } from '../../../scripts/boundaries/spurs';
import { square } from './made-up';

const trimmed = (ring) => withoutSpurs(areaShape('01201', [[ring]])).geometry.coordinates[0];
const coast = square(139, 35, 0.5);

test('a breakwater with no width is cut off', () => {
  expect(trimmed(coast.toSpliced(1, 0, coast[1], [139.51, 35]))).toEqual(coast);
});

test('a peninsula that is joined at one corner stays', () => {
  const withPeninsula = coast.toSpliced(2, 1, ...square(139.5, 35.5, 0.01));
  expect(trimmed(withPeninsula)).toEqual(withPeninsula);
});

test('an islet as small as a spur stays', () => {
  const islet = square(139, 35, 0.0005);
  expect(trimmed(islet)).toEqual(islet);
});
