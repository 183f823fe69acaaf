import polylabel from 'polylabel';

import type { Centroids } from '@/lib/areas/area';
import type { Point } from '@/lib/geo/point';

import { rounded } from './drawing';
import { type AreaShape, asPairs, landArea, piecesOf } from './shapes';

const PRECISION_DEGREES = 0.0002;

export function centroidsOf(shapes: AreaShape[]): Centroids {
  return Object.fromEntries(shapes.map((shape) => [shape.properties.code, centroidOf(shape)]));
}

/** The point deepest inside the largest piece. The centre of mass of a bay or a group of islands is at sea. */
function centroidOf({ geometry }: AreaShape): Point {
  const [largest] = asPairs(piecesOf(geometry)).toSorted((a, b) => landArea(b) - landArea(a));
  const [lon, lat] = polylabel(largest, PRECISION_DEGREES);
  return { lat: rounded(lat), lon: rounded(lon) };
}
