import type { MultiPolygon, Polygon, Position } from 'geojson';

import type { AreaShapes } from '@/lib/areas/area';

export type AreaShape = AreaShapes['features'][number];
/** A closed line: its last position repeats its first. */
export type Ring = Position[];
/** One stretch of land: its outer ring, then its holes. */
export type Piece = Ring[];

export function piecesOf(geometry: Polygon | MultiPolygon): Piece[] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

export function areaShape(code: string, pieces: Piece[]): AreaShape {
  return {
    type: 'Feature',
    properties: { code },
    geometry:
      pieces.length === 1 ? { type: 'Polygon', coordinates: pieces[0] } : { type: 'MultiPolygon', coordinates: pieces },
  };
}

export function areaShapes(features: AreaShape[]): AreaShapes {
  return { type: 'FeatureCollection', features };
}

/** In square degrees, positive when the ring runs anticlockwise. */
export function signedArea(ring: Ring): number {
  let twice = 0;
  for (let i = 1; i < ring.length; i++) twice += (ring[i - 1][0] - ring[i][0]) * (ring[i - 1][1] + ring[i][1]);
  return twice / 2;
}

/** In square degrees, without the holes. */
export function landArea([outer, ...holes]: Piece): number {
  return holes.reduce((area, hole) => area - Math.abs(signedArea(hole)), Math.abs(signedArea(outer)));
}

/** Drops the edges of no length that rounding leaves. */
export function withoutRepeats(ring: Ring): Ring {
  return ring.filter(([x, y], i) => i === 0 || x !== ring[i - 1][0] || y !== ring[i - 1][1]);
}

export function prefCodeOf(shape: AreaShape): string {
  return shape.properties.code.slice(0, 2);
}

export function mapRings({ properties, geometry }: AreaShape, change: (ring: Ring) => Ring): AreaShape {
  const pieces = piecesOf(geometry).map((piece) => piece.map(change));
  return areaShape(properties.code, pieces);
}

/** Equal for equal positions, for use in a Map. */
export function keyOf(position: Position): string {
  return position.join();
}

/** polygon-clipping and polylabel type a position as a pair, where GeoJSON allows a third number. */
export function asPairs(pieces: Piece[]): [number, number][][][] {
  return pieces as [number, number][][][];
}
