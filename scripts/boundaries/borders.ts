import { topology } from 'topojson-server';
import type { MultiPolygon, Topology } from 'topojson-specification';

import { type AreaShape, piecesOf } from './shapes';

/** Shapes by code, as references to arcs. A border that two shapes share is one arc. */
export type Borders = Topology<Record<string, MultiPolygon>>;

export function bordersOf(shapes: AreaShape[]): Borders {
  const byCode = shapes.map(({ properties, geometry }) => [
    properties.code,
    { type: 'MultiPolygon', coordinates: piecesOf(geometry) },
  ]);
  return topology(Object.fromEntries(byCode)) as Borders;
}
