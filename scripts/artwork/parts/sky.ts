import { around, circle, fill, line, put, rect, repeated, star, type Art } from '../pen';

export function sky(ink: string): Art {
  return fill(ink, circle(0, 0, 90));
}

export function rays(ink: string): Art {
  return around(16, fill(ink, 'M0 0 L-16 -160 H16Z'));
}

export function cloud(ink: string): Art {
  return fill(ink, rect(-22, -4, 44, 10, 5), circle(-7, -5, 9), circle(7, -4, 7));
}

/** The bars of haze in old picture scrolls. */
export function mist(ink: string): Art {
  return line(ink, 5.5, 'M-20 -5 H8', 'M-3 -5 V4', 'M-8 4 H22');
}

export function crescent(ink: string): Art {
  return fill(ink, 'M2 -14 A14 14 0 1 0 13 6 A11.5 11.5 0 0 1 2 -14Z');
}

export function stars(ink: string): Art {
  return [
    put(fill(ink, star(0, 0, 5.5)), [-54, -34], [-24, -62, 0.8], [24, -64], [60, -24, 0.9], [-68, -4, 0.7]),
    put(fill(ink, circle(0, 0, 1.4)), [-42, -54], [-32, -36], [-4, -72], [44, -54], [38, -32], [70, -4], [-48, -14]),
  ];
}

export function snowfall(ink: string): Art {
  const flakes = fill(ink, circle(-70, -66, 2.2), circle(-58, -52, 1.5), circle(-50, -72, 1.5));
  return repeated(4, -9, 29, repeated(6, 31, 2, flakes));
}

export function gull(ink: string): Art {
  return fill(ink, 'M-13 -2 Q-5 -10 0 -1 Q5 -10 13 -2 Q5 -4 0 4 Q-5 -4 -13 -2Z');
}

export function steam(ink: string): Art {
  return put(line(ink, 3.4, 'M0 0 C-8 -9 8 -15 0 -25'), [-12, -1, 0.85], [0, 0], [12, -1, 0.85]);
}
