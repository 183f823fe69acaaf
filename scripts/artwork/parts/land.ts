import { PAPER } from '../inks';
import { edged, fill, put, type Art } from '../pen';

/** A low rise, from `top` down. */
export function ground(ink: string, top: number): Art {
  return fill(ink, `M-90 ${top + 8} Q0 ${top - 8} 90 ${top + 8} V90 H-90Z`);
}

/** A line of rounded hills whose feet are at `top`. */
export function hills(ink: string, top: number): Art {
  return put(fill(ink, 'M-90 0 Q-58 -40 -28 -8 Q-4 -28 18 -6 Q54 -44 90 0 V160 H-90Z'), [0, top]);
}

/** A snowy mountain with its summit on the origin. */
export function peak(ink: string): Art {
  return [
    edged(ink, ink, 'M0 0 L80 110 H-80Z'),
    edged(PAPER, ink, 'M0 0 L21 29 L11 24 L5 35 L-3 23 L-11 32 L-13 24 L-21 29Z'),
  ];
}

/** With the middle of its crater on the origin. */
export function fuji(ink: string): Art {
  return [
    edged(ink, ink, 'M-11 0 H11 Q36 56 100 84 H-100 Q-36 56 -11 0Z'),
    edged(
      PAPER,
      ink,
      'M-11 0 L-4 2 L3 0 H11 Q17 14 27 28 L16 22 L13 35 L4 23 L-2 37 L-8 23 L-17 33 L-17 22 L-27 28 Q-17 14 -11 0Z',
    ),
  ];
}
