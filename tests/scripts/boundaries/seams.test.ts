import { withSeamsClosed } from '../../../scripts/boundaries/seams';
import { areaShape } from '../../../scripts/boundaries/shapes';
import { closed } from './made-up';

const [south, middle, north] = [35, 35.005, 35.01].map((lat) => [139, lat]);
const onAnotherGrid = ([lon, lat]) => [lon + 0.00003, lat - 0.00002];
const westTown = (border) => areaShape('01201', [[closed([...border, [138.9, 35]])]]);
const eastTown = (border) => areaShape('02201', [[closed([...border, [139.1, 35]].map(onAnotherGrid))]]);
const ringsOf = (shapes) => shapes.map(({ geometry }) => geometry.coordinates[0]);

test('two prefectures fall back on the corners that both kept', () => {
  const finer = westTown([south, [138.9995, 35.002], middle, [139.0005, 35.008], north]);
  const [west, east] = ringsOf(withSeamsClosed([finer, eastTown([south, middle, north])]));
  expect(west).toEqual(closed([south, middle, north, [138.9, 35]]));
  expect(east).toEqual(closed([south, middle, north, onAnotherGrid([139.1, 35])]));
});

test('a lake between two prefectures stays open', () => {
  const shore = [138.98, 35.005];
  const [west] = ringsOf(withSeamsClosed([westTown([south, shore, middle, north]), eastTown([south, middle, north])]));
  expect(west).toContainEqual(shore);
});
