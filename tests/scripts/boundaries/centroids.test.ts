import whichPolygon from 'which-polygon';

import { centroidsOf } from '../../../scripts/boundaries/centroids';
import { areaShape, areaShapes } from '../../../scripts/boundaries/shapes';
import { square } from './made-up';

test('the centroid of a group of islands is on the largest', () => {
  const islands = areaShape('01201', [[square(139, 35, 0.1)], [square(140, 35, 0.5)], [square(142, 35, 0.2)]]);
  expect(centroidsOf([islands])).toEqual({ '01201': { lat: 35.25, lon: 140.25 } });
});

test('the centroid of a town around a lagoon is on its land', () => {
  const atoll = areaShape('01201', [[square(139, 35, 1), square(139.1, 35.1, 0.8)]]);
  const { lat, lon } = centroidsOf([atoll])['01201'];
  expect(whichPolygon(areaShapes([atoll]))([lon, lat])).toEqual({ code: '01201' });
});
