// The origin is the middle of the stamp and y points down. A scene shows out to 80, and the paper ends at 100.
import { range, uniqueId } from 'lodash-es';

import { PAPER } from './inks';

/** SVG elements, from the back to the front. */
export type Art = string | Art[];

/** Where a copy goes. A negative scale flips it left to right. */
type Spot = [x: number, y: number, scale?: number, degrees?: number];

const EDGE_WIDTH = 2.4;
const GAP_WIDTH = 4.4;

export function markup(art: Art): string {
  return typeof art === 'string' ? art : art.map(markup).join('');
}

// Path data

export function oval(x: number, y: number, rx: number, ry: number): string {
  return `M${x - rx} ${y} a${rx} ${ry} 0 1 0 ${2 * rx} 0 a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;
}

export function circle(x: number, y: number, radius: number): string {
  return oval(x, y, radius, radius);
}

export function rect(x: number, y: number, width: number, height: number, round = 0): string {
  const corner = (dx: number, dy: number): string => `a${round} ${round} 0 0 1 ${dx * round} ${dy * round}`;
  const [across, down] = [width - 2 * round, height - 2 * round];
  const right = `h${across} ${corner(1, 1)} v${down} ${corner(-1, 1)}`;
  const left = `h${-across} ${corner(-1, -1)} v${-down} ${corner(1, -1)}`;
  return `M${x + round} ${y} ${right} ${left}Z`;
}

export function star(x: number, y: number, radius: number, points = 4, waist = 0.34): string {
  const corners = range(points * 2).map((index) => {
    const reach = index % 2 ? radius * waist : radius;
    const angle = (index * Math.PI) / points;
    return `${x + reach * Math.sin(angle)} ${y - reach * Math.cos(angle)}`;
  });
  return `M${corners.join(' ')}Z`;
}

// Ways to ink a path

export function fill(ink: string, ...paths: string[]): Art {
  return paths.map((path) => `<path d="${path}" fill="${ink}"/>`);
}

export function line(ink: string, width: number, ...paths: string[]): Art {
  const stroke = `stroke="${ink}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;
  return paths.map((path) => `<path d="${path}" fill="none" ${stroke}/>`);
}

/** Each shape with an edge of its own. */
export function edged(ink: string, edge: string, ...paths: string[]): Art {
  return paths.map((path) => [fill(ink, path), line(edge, EDGE_WIDTH, path)]);
}

/** The shapes as one, with a single edge around them all. */
export function joined(ink: string, edge: string, ...paths: string[]): Art {
  return [line(edge, GAP_WIDTH, ...paths), fill(ink, ...paths)];
}

/** The shapes as one, with the gap of bare paper that a carver leaves around a figure. */
export function carved(ink: string, ...paths: string[]): Art {
  return joined(ink, PAPER, ...paths);
}

// Arranging

export function put(art: Art, ...spots: Spot[]): Art {
  return spots.map(([x, y, scale = 1, degrees = 0]) => {
    const transform = `translate(${x} ${y}) rotate(${degrees}) scale(${scale} ${Math.abs(scale)})`;
    return `<g transform="${transform}">${markup(art)}</g>`;
  });
}

/** The art and its reflection across the vertical axis. */
export function mirrored(...art: Art[]): Art {
  return put(art, [0, 0], [0, 0, -1]);
}

export function repeated(count: number, stepX: number, stepY: number, ...art: Art[]): Art {
  return range(count).map((index) => put(art, [index * stepX, index * stepY]));
}

/** Copies turned evenly about the origin. */
export function around(count: number, ...art: Art[]): Art {
  return range(count).map((index) => put(art, [0, 0, 1, (index * 360) / count]));
}

export function inside(path: string, ...art: Art[]): Art {
  const id = uniqueId('clip');
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${markup(art)}</g>`;
}

/** A paper-coloured shape that holds a pattern, with an edge. */
export function patterned(edge: string, path: string, ...pattern: Art[]): Art {
  return [fill(PAPER, path), inside(path, pattern), line(edge, EDGE_WIDTH, path)];
}
