import { PAPER } from '../inks';
import { around, carved, circle, fill, line, mirrored, put, star, type Art } from '../pen';

// A tree stands on the origin. A flower or leaf is centred on it.

export function fir(ink: string): Art {
  return fill(ink, 'M0 -34 L8 -22 H4 L11 -13 H6 L14 -4 H2 V2 H-2 V-4 H-14 L-6 -13 H-11 L-4 -22 H-8Z');
}

export function pineBough(ink: string): Art {
  return [
    carved(ink, 'M-20 4 C-26 -2 -18 -9 -12 -6 C-9 -15 9 -15 12 -6 C18 -9 26 -2 20 4 Q0 8 -20 4Z'),
    line(PAPER, 1.3, 'M0 3 V-6', 'M-4 3 L-10 -3', 'M4 3 L10 -3'),
  ];
}

export function pine(ink: string): Art {
  return [
    line(ink, 4.5, 'M0 0 C-8 -14 8 -22 0 -38'),
    line(ink, 2.6, 'M0 -16 L16 -18', 'M1 -22 L-16 -24'),
    put(pineBough(ink), [-17, -26, 0.6], [18, -21, 0.6], [1, -40, 0.78]),
  ];
}

export function palm(ink: string): Art {
  const frond = fill(ink, 'M0 0 Q14 -14 30 4 Q15 -2 0 2Z');
  return [
    fill(ink, 'M-4 0 Q-4 -30 6 -56 H10 Q3 -30 4 0Z'),
    put(mirrored(put(frond, [0, 0, 0.85, -48], [0, 0, 1, -6], [0, 0, 0.9, 36])), [8, -56]),
  ];
}

/** It grows to the right from the origin. */
export function leaf(ink: string): Art {
  return [fill(ink, 'M0 0 Q12 -13 28 0 Q12 13 0 0Z'), line(PAPER, 1.2, 'M4 0 H20')];
}

export function cherryBlossom(ink: string): Art {
  return [
    around(5, fill(ink, 'M0 1 C-5.4 -6 -6 -11 -1.8 -14.5 L0 -12 L1.8 -14.5 C6 -11 5.4 -6 0 1Z')),
    fill(PAPER, star(0, 0, 6, 5, 0.22)),
  ];
}

export function plumBlossom(ink: string): Art {
  return [around(5, fill(ink, circle(0, -6.5, 5))), fill(ink, circle(0, 0, 4)), fill(PAPER, star(0, 0, 5.5, 10, 0.3))];
}

export function mapleLeaf(ink: string): Art {
  const lobe = fill(ink, 'M0 2 Q-7 -7 0 -18 Q7 -7 0 2Z');
  return [lobe, mirrored(put(lobe, [0, 0, 0.92, 42], [0, 0, 0.78, 84], [0, 0, 0.5, 128])), line(ink, 1.5, 'M0 0 V13')];
}

export function grass(ink: string): Art {
  return line(ink, 2, 'M0 0 V-11', 'M-3 0 Q-4 -6 -9 -8', 'M3 0 Q4 -6 9 -8');
}

export function reeds(ink: string): Art {
  const stalk = [
    line(ink, 1.8, 'M0 0 Q0 -26 6 -42'),
    line(ink, 2.4, 'M6 -42 Q12 -52 20 -50', 'M5 -39 Q13 -47 21 -43', 'M4 -35 Q12 -41 19 -36'),
  ];
  return put(stalk, [0, 0], [5, 2, 0.75, 16], [-4, 0, -0.8, -4]);
}
