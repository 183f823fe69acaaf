import { range } from 'lodash-es';

import { PAPER } from '../inks';
import { carved, circle, edged, fill, line, put, rect, repeated, type Art } from '../pen';

/** Overlapping fans of waves (seigaiha), from `top` down. */
export function waves(ink: string, top: number): Art {
  const fan = [fill(ink, circle(0, 0, 16)), line(PAPER, 1.7, circle(0, 0, 16), circle(0, 0, 10.5), circle(0, 0, 5))];
  return range(top + 16, 100, 9).map((y, row) => put(repeated(7, 30, 0, fan), [row % 2 ? -105 : -90, y]));
}

function ripples(ink: string, top: number): Art {
  const ripple = line(ink, 2, 'M-10 0 q5 4 10 0 q5 4 10 0');
  return put(put(ripple, [-52, 9], [2, 11], [52, 10], [-26, 22], [28, 24], [-2, 35], [-44, 38], [34, 46]), [0, top]);
}

/** Calm water, from `top` down. */
export function water(ink: string, top: number): Art {
  return [fill(ink, rect(-90, top, 180, 180)), ripples(PAPER, top)];
}

/** Water with a choppy edge, to lay over a hull. */
export function swell(ink: string, top: number): Art {
  return [carved(ink, `M-90 ${top} ${'q10 8 20 0 '.repeat(9)} V90 H-90Z`), ripples(PAPER, top + 6)];
}

export function drop(ink: string): Art {
  return fill(ink, 'M0 -8 C3 -3 5 -1 5 2 A5 5 0 0 1 -5 2 C-5 -1 -3 -3 0 -8Z');
}

export function sailboat(ink: string): Art {
  return fill(ink, 'M-11 0 H11 L7 5 H-7Z', 'M1 -2 V-22 Q10 -12 10 -2Z', 'M-1 -2 V-17 L-9 -2Z');
}

export function ship(hull: string, trim: string): Art {
  return [
    edged(trim, trim, 'M18 -28 V-42 L10 -39 L18 -36'),
    edged(hull, trim, 'M-18 -26 L-21 -42 H-7 L-2 -26Z'),
    edged(PAPER, trim, 'M-28 -14 V-27 H24 L30 -14Z', 'M-44 2 V-14 H34 L42 2Z'),
    repeated(6, 8, 0, fill(trim, rect(-22, -23.5, 5, 5.5))),
    repeated(8, 9, 0, fill(trim, rect(-38, -10, 5.5, 5.5))),
    edged(hull, hull, 'M-54 1 H24 L60 -7 L44 24 H-48Z'),
    line(PAPER, 2.4, 'M-50 8 H26 L52 2'),
  ];
}
