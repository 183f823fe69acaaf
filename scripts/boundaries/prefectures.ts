import { merge } from 'topojson-client';

import { bordersOf } from './borders';
import { type AreaShape, areaShape, prefCodeOf } from './shapes';

/** Joins municipalities into one shape for each prefecture. */
export function prefectureShapes(municipalities: AreaShape[]): AreaShape[] {
  return [...Map.groupBy(municipalities, prefCodeOf)].map(([prefCode, members]) => {
    const borders = bordersOf(members);
    return areaShape(prefCode, merge(borders, Object.values(borders.objects)).coordinates);
  });
}
