import { PbfReader } from 'pbf';

import { type BoxTable, openBoxTable } from '@/lib/areas/box-table';

/** Packed coordinates are whole numbers of this grid, whose step is about a metre. */
export const UNITS_PER_DEGREE = 100_000;

/**
 * The rings of one polygon, holes included, cut into short runs of edges so that a question about a point decodes only
 * the runs that matter.
 */
export type Outline = {
  search: BoxTable['search'];
  /** A run as steps east and north in turn, the first pair from 0°, 0°. */
  steps(id: number): number[];
};

export function openOutline(bytes: Uint8Array): Outline {
  const runs = openBoxTable((offset, length) => bytes.subarray(offset, offset + length));
  const decoded: Record<number, number[]> = {};
  return { search: runs.search, steps: (id) => (decoded[id] ??= decodeSteps(runs.record(id))) };
}

/** A point is inside when a line from it to the east crosses the outline an odd number of times. */
export function encloses(outline: Outline, x: number, y: number): boolean {
  let inside = false;
  for (const id of outline.search(x, y, Infinity, y)) {
    const steps = outline.steps(id);
    let fromX = steps[0] - x;
    let fromY = steps[1] - y;
    for (let i = 2; i < steps.length; i += 2) {
      const toX = fromX + steps[i];
      const toY = fromY + steps[i + 1];
      if (fromY <= 0 && toY > 0 && fromX * toY > toX * fromY) inside = !inside;
      if (fromY > 0 && toY <= 0 && fromX * toY < toX * fromY) inside = !inside;
      fromX = toX;
      fromY = toY;
    }
  }
  return inside;
}

/**
 * The distance to the nearest edge as a share of the reach, so above 1 is out of reach. The reach is given for each
 * axis, because a degree of longitude is shorter than one of latitude.
 */
export function shareOfReach(outline: Outline, x: number, y: number, reachX: number, reachY: number): number {
  let nearest = Infinity;
  for (const id of outline.search(x - reachX, y - reachY, x + reachX, y + reachY)) {
    const steps = outline.steps(id);
    let fromX = (steps[0] - x) / reachX;
    let fromY = (steps[1] - y) / reachY;
    for (let i = 2; i < steps.length; i += 2) {
      const stepX = steps[i] / reachX;
      const stepY = steps[i + 1] / reachY;
      nearest = Math.min(nearest, distanceFromOrigin(fromX, fromY, stepX, stepY));
      fromX += stepX;
      fromY += stepY;
    }
  }
  return nearest;
}

function distanceFromOrigin(fromX: number, fromY: number, stepX: number, stepY: number): number {
  const alongLine = -(fromX * stepX + fromY * stepY) / (stepX * stepX + stepY * stepY);
  const alongEdge = Math.max(0, Math.min(1, alongLine));
  return Math.hypot(fromX + alongEdge * stepX, fromY + alongEdge * stepY);
}

function decodeSteps(run: Uint8Array): number[] {
  const reader = new PbfReader(run);
  const steps: number[] = [];
  while (reader.pos < reader.length) steps.push(reader.readSVarint());
  return steps;
}
