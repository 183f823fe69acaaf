import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import { prefectureShapes } from './prefectures';
import { type AreaShape, keyOf, mapRings, piecesOf, type Ring, withoutRepeats } from './shapes';

/** About 10 m. Each source file has its own grid, so the same corner differs a little between two files. */
const SAME_CORNER_DEGREES = 0.0001;
/** About 700 m. Where closing a seam would drag a corner further, it stays as it is. */
const LONGEST_MOVE_DEGREES = 0.007;

/** Where positions move to, by their key. */
type Moves = Map<string, Position>;
/** The part of a prefecture's outline between two corners that a neighbour has too. */
type Stretch = { start: Position; between: Position[]; end: Position };

/**
 * Makes prefectures meet exactly. The source simplified each one alone, so the two sides of a border keep different
 * corners, and would drift further apart in a lighter drawing. Here both fall back on the corners that they share.
 */
export function withSeamsClosed(shapes: AreaShape[]): AreaShape[] {
  const outlines = prefectureShapes(shapes).map(({ geometry }) => piecesOf(geometry).flat());
  const shared = sharedCorners(outlines);
  const stretches = outlines.flat().flatMap((ring) => stretchesOf(ring, shared));
  const sidesByEnds = Map.groupBy(stretches, ({ start, end }) => [keyOf(start), keyOf(end)].sort().join());
  // A stretch with no other side is coast.
  const seams = [...sidesByEnds.values()].filter((sides) => sides.length === 2 && sides.every(isShort));

  const moves: Moves = new Map([...shared, ...seams.flat().flatMap(movesToEnds)]);
  const moved = (ring: Ring): Ring => withoutRepeats(ring.map((corner) => moves.get(keyOf(corner)) ?? corner));
  return shapes.map((shape) => mapRings(shape, moved));
}

/** Pairs the corners of different outlines that are each other's nearest, and moves both to one position. */
function sharedCorners(outlines: Ring[][]): Moves {
  const corners = outlines.flatMap((rings, outline) =>
    rings.flatMap((ring) => ring.slice(1)).map((position) => ({ position, outline })),
  );
  const index = new Flatbush(corners.length);
  for (const { position } of corners) index.add(position[0], position[1]);
  index.finish();

  const nearest = corners.map(({ position: [lon, lat], outline }) =>
    index.neighbors(lon, lat, 1, SAME_CORNER_DEGREES, (other) => corners[other].outline !== outline).at(0),
  );
  const moves: Moves = new Map();
  nearest.forEach((twin, id) => {
    if (twin === undefined || nearest[twin] !== id) return;
    moves.set(keyOf(corners[id].position), corners[Math.min(id, twin)].position);
  });
  return moves;
}

function stretchesOf(ring: Ring, shared: Moves): Stretch[] {
  const corners = ring.slice(1);
  const ends = corners.flatMap((corner, at) => {
    const position = shared.get(keyOf(corner));
    return position ? [{ at, position }] : [];
  });
  return ends.map((start, i) => {
    const isLast = i === ends.length - 1;
    const end = isLast ? ends[0] : ends[i + 1];
    const between = isLast
      ? [...corners.slice(start.at + 1), ...corners.slice(0, end.at)]
      : corners.slice(start.at + 1, end.at);
    return { start: start.position, between, end: end.position };
  });
}

function isShort({ start, between, end }: Stretch): boolean {
  return between.every((corner) => Math.min(distance(corner, start), distance(corner, end)) < LONGEST_MOVE_DEGREES);
}

/** The corners move in two blocks, so that the borders which end at them keep their order. */
function movesToEnds({ start, between, end }: Stretch): [string, Position][] {
  const nearerStart = between.filter((corner) => distance(corner, start) < distance(corner, end)).length;
  return between.map((corner, i) => [keyOf(corner), i < nearerStart ? start : end]);
}

function distance(a: Position, b: Position): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}
