import { PAPER } from '../inks';
import { carved, edged, fill, inside, line, mirrored, rect, repeated, type Art } from '../pen';

// Each building stands on the origin.

/** The path of a roof with upturned eaves, whose lower edge is at `y`. */
export function eaves(y: number, reach: number, height: number, ridge = reach * 0.5): string {
  const slope = (reach + ridge) / 2 - 3;
  const top = `M${-reach} ${y - 6} Q${-slope} ${y - 5} ${-ridge} ${y - height} H${ridge}`;
  return `${top} Q${slope} ${y - 5} ${reach} ${y - 6} q-2 6 -9 6 H${9 - reach} q-7 0 -9 -6Z`;
}

export function house(roof: string, edge = roof): Art {
  return [
    edged(PAPER, edge, rect(-13, -17, 26, 17)),
    edged(roof, roof, 'M-18 -17 L-10 -29 H10 L18 -17Z'),
    fill(edge, rect(-8, -12, 6, 6), rect(2, -12, 6, 12)),
  ];
}

export function farmhouse(ink: string): Art {
  return [
    edged(PAPER, ink, rect(-24, -16, 48, 16)),
    repeated(3, 12, 0, line(ink, 2, 'M-12 -16 V0')),
    fill(ink, rect(0, -14, 12, 14), 'M-33 -14 L-16 -40 H16 L33 -14Z', rect(-18, -46, 36, 5, 2)),
    mirrored(line(PAPER, 1.2, 'M4 -35 L6 -20', 'M12 -35 L19 -20')),
  ];
}

export function highRise(ink: string, windows: string, across: number, floors: number): Art {
  const [width, height] = [across * 7 + 4, floors * 9 + 4];
  return [
    fill(ink, rect(-width / 2, -height, width, height)),
    repeated(floors, 0, 9, repeated(across, 7, 0, fill(windows, rect(3.6 - width / 2, 4 - height, 3.8, 5)))),
  ];
}

export function torii(ink: string, cap = ink): Art {
  return [
    carved(
      ink,
      'M-30 0 L-26 -62 H-19 L-21 0Z',
      'M30 0 L26 -62 H19 L21 0Z',
      rect(-36, -48, 72, 6),
      rect(-3, -60, 6, 14),
      'M-44 -71 Q0 -63 44 -71 L39 -59 Q0 -54 -39 -59Z',
    ),
    fill(cap, 'M-45 -72 Q0 -64 45 -72 L42 -65 Q0 -58 -42 -65Z'),
  ];
}

/** Hung with its middle on the origin. */
export function paperLantern(ink: string, rim: string): Art {
  const body = rect(-17, -21, 34, 42, 15);
  return [
    carved(rim, rect(-10, -25, 20, 50, 1.5)),
    fill(ink, body),
    inside(body, repeated(7, 0, 5.4, line(PAPER, 0.7, 'M-18 -18 Q0 -14 18 -18'))),
  ];
}
