import { INDIGO, OCHRE, pale, PAPER, PINE, RED, TEAL } from '../inks';
import { ground } from '../parts/land';
import { palm } from '../parts/plants';
import { cloud, gull, rays, sky, snowfall } from '../parts/sky';
import { drop, ship, swell, waves } from '../parts/water';
import {
  carved,
  circle,
  edged,
  fill,
  joined,
  line,
  mirrored,
  oval,
  patterned,
  put,
  rect,
  repeated,
  star,
} from '../pen';
import type { Stamp } from '../stamp';

const dolphin = [
  carved(
    INDIGO,
    'M-50 26 C-46 -6 -26 -22 -8 -25 Q-10 -34 -18 -39 Q0 -40 10 -26 C28 -24 42 -14 44 -2 L55 6 Q54 11 48 9 L20 2 Q16 14 4 17 Q8 8 6 0 C-16 -2 -34 8 -43 28 L-34 40 Q-44 40 -48 34 Q-54 40 -63 36Z',
  ),
  fill(PAPER, circle(33, -6, 2.2)),
  line(PAPER, 1.6, 'M-36 8 Q-16 -10 8 -6', 'M37 2 L49 6'),
];

const iceFloe = [
  fill(pale(INDIGO, 0.45), 'M-22 0 V4 L-8 11 L16 9 L23 1 V-3Z'),
  fill(PAPER, 'M-22 0 L-12 -8 L10 -9 L23 -3 L16 5 L-8 7Z'),
];

const SAIL = 'M-36 -56 H38 Q50 -22 38 14 Q0 4 -34 14 Q-24 -22 -36 -56Z';

export const SEAFARING: Record<string, Stamp> = {
  'first-island': {
    ring: 'rope',
    ringInk: TEAL,
    scene: [
      put(cloud(pale(TEAL, 0.35)), [-40, -34, 1]),
      fill(pale(TEAL, 0.5), 'M0 30 Q26 -34 46 -32 Q66 -30 90 30Z'),
      put(palm(TEAL), [42, -28, 0.42]),
      put(ship(RED, TEAL), [-6, 18, 1.05]),
      swell(TEAL, 36),
      put(gull(TEAL), [-14, -60], [14, -48, 0.7]),
    ],
  },
  'islands-10': {
    ring: 'petals',
    ringInk: INDIGO,
    scene: [
      put(rays(pale(OCHRE, 0.3)), [0, 30]),
      fill(OCHRE, 'M-20 40 Q2 6 26 40Z', 'M26 40 Q54 2 84 40Z'),
      put(palm(INDIGO), [54, 24, 0.5], [0, 26, 0.3]),
      waves(pale(INDIGO, 0.7), 34),
      put(dolphin, [0, -22, 1.05, -4]),
      put(drop(INDIGO), [-28, 16, 0.6, 220], [-68, 8, 0.5, 150]),
    ],
  },
  'stopovers-47': {
    ring: 'rope',
    ringInk: INDIGO,
    scene: [
      sky(pale(RED, 0.18)),
      line(INDIGO, 3.4, 'M0 -70 V30'),
      line(INDIGO, 1.4, 'M0 -68 L68 12', 'M0 -68 L-60 14'),
      patterned(
        INDIGO,
        SAIL,
        repeated(6, 10.5, 0, line(INDIGO, 1.3, 'M-26 -56 Q-14 -22 -24 14')),
        carved(RED, circle(7, -23, 16)),
      ),
      line(INDIGO, 4, 'M-41 -56 H43'),
      carved(INDIGO, 'M-66 8 L-38 22 H30 Q54 18 72 2 Q64 38 40 54 H-44 Q-60 36 -66 8Z'),
      repeated(8, 9, 0, line(PAPER, 1.4, 'M-38 27 l9 9', 'M-29 27 l-9 9')),
      waves(pale(INDIGO, 0.7), 44),
      put(gull(RED), [-56, -26, 0.8], [62, -26, 0.6]),
    ],
  },
  'island-time': {
    ring: 'petals',
    ringInk: TEAL,
    scene: [
      fill(pale(RED, 0.5), circle(0, -4, 22)),
      fill(pale(TEAL, 0.22), rect(-90, 0, 180, 60)),
      ground(PAPER, 46),
      mirrored(put(palm(TEAL), [-56, 58, 1.65, 2])),
      line(RED, 2, 'M-56 6 L-42 16', 'M56 6 L42 16'),
      line(TEAL, 6, 'M0 30 L16 12 L30 22 L38 14', 'M-20 22 L0 32'),
      carved(TEAL, circle(-27, 14, 8)),
      put(edged(PAPER, RED, 'M-8 0 Q-8 -10 0 -10 Q8 -10 8 0Z', 'M-15 0 H15'), [-26, 10, 1, -20]),
      patterned(
        RED,
        'M-44 15 Q0 40 44 15 Q30 48 0 48 Q-30 48 -44 15Z',
        sky(RED),
        line(PAPER, 1.8, 'M-42 18 Q0 50 42 18', 'M-40 22 Q0 60 40 22'),
      ),
      fill(RED, star(14, 66, 9, 5, 0.45)),
      fill(TEAL, circle(-14, 64, 1.5), circle(-26, 60, 1.5), circle(-6, 72, 1.5), circle(32, 60, 1.5)),
    ],
  },
  'far-islands': {
    ring: 'rope',
    ringInk: INDIGO,
    scene: [
      sky(pale(TEAL, 0.16)),
      line(TEAL, 3.4, 'M-26 -22 V-44', 'M-26 -36 C-28 -58 -46 -56 -47 -44', 'M-26 -36 C-24 -62 -4 -60 -4 -46'),
      put(drop(TEAL), [-50, -34, 0.6], [-1, -36, 0.6], [-25, -60, 0.6]),
      put(gull(TEAL), [24, -56, 0.9]),
      waves(TEAL, 34),
      carved(
        INDIGO,
        'M-70 6 C-68 -24 -20 -24 6 -6 C24 6 40 6 42 -12 Q26 -16 24 -34 Q40 -34 47 -24 Q54 -36 69 -32 Q68 -16 54 -11 C56 30 20 46 -16 44 C-46 42 -68 30 -70 6Z',
      ),
      patterned(
        INDIGO,
        'M-69 10 Q-46 20 -26 16 Q-10 26 0 43 C-36 46 -64 34 -69 10Z',
        line(INDIGO, 1.4, 'M-64 19 Q-44 28 -18 23', 'M-58 27 Q-38 35 -10 30', 'M-48 35 Q-30 40 -6 37'),
      ),
      carved(INDIGO, 'M-12 22 Q10 26 22 54 Q-4 50 -12 22Z'),
      fill(PAPER, circle(-28, 6, 3), circle(-56, -4, 1.4), circle(-48, -8, 1.4), circle(-40, -10, 1.4)),
    ],
  },
  'drift-ice': {
    ring: 'sparks',
    ringInk: INDIGO,
    scene: [
      sky(pale(INDIGO, 0.3)),
      snowfall(PAPER),
      fill(INDIGO, rect(-90, -18, 180, 110)),
      put(ship(RED, INDIGO), [26, -28, 0.58]),
      put(
        iceFloe,
        [-60, -8, 0.7],
        [8, -9, -0.6],
        [54, -6, 0.9],
        [-68, 20, 0.7],
        [66, 20, -0.6],
        [-34, 68, 0.8],
        [26, 72, -0.8],
        [0, 38, 2.2],
      ),
      joined(
        pale(INDIGO, 0.25),
        INDIGO,
        'M-38 14 C-52 -24 0 -28 -2 2 Q18 6 30 18 L34 4 L40 12 L49 10 Q44 38 10 40 H-18 Q-38 36 -38 14Z',
      ),
      edged(pale(INDIGO, 0.25), INDIGO, 'M-16 30 Q-14 44 2 44 Q0 34 -4 29'),
      put(
        mirrored(
          fill(INDIGO, circle(8, -3, 3), oval(0, 3, 3, 2.2)),
          line(INDIGO, 1.4, 'M0 4 Q2 10 6 7', 'M9 5 L15 4', 'M9 8 L14 10'),
        ),
        [-21, 0],
      ),
      fill(INDIGO, circle(6, 16, 1.6), circle(14, 22, 2), circle(22, 26, 1.4), circle(6, 25, 1.3)),
    ],
  },
  whirlpools: {
    ring: 'beads',
    ringInk: TEAL,
    scene: [
      fill(TEAL, rect(-90, -14, 180, 110)),
      line(
        PAPER,
        5,
        'M2 32 a5 4 0 0 1 -10 0 a13 9 0 0 1 26 0 a22 15 0 0 1 -44 0 a31 21 0 0 1 62 0 a40 27 0 0 1 -80 0 a49 33 0 0 1 98 0 a58 39 0 0 1 -116 0 Q-62 10 -44 -2',
      ),
      line(PAPER, 2.2, 'M46 0 Q66 12 68 30', 'M-74 16 Q-70 4 -62 -4', 'M60 -4 Q70 2 76 12'),
      fill(RED, rect(-90, -28, 180, 6)),
      mirrored(
        line(RED, 5, 'M38 -62 V-14'),
        line(RED, 2.4, 'M0 -35 Q22 -35 38 -60 Q54 -36 80 -32'),
        line(RED, 1.4, 'M9 -36 V-28', 'M19 -40 V-28', 'M29 -49 V-28', 'M48 -48 V-28', 'M58 -40 V-28'),
      ),
      put(gull(TEAL), [0, -60, 0.9]),
    ],
  },
  'double-volcano': {
    ring: 'rope',
    ringInk: PINE,
    scene: [
      put(cloud(pale(INDIGO, 0.3)), [-30, -54], [40, -46, 0.7]),
      waves(INDIGO, -14),
      carved(
        PINE,
        'M-70 34 L-56 -16 L-42 -34 L-22 -32 L0 -40 L24 -32 L42 -30 L56 -12 L70 34 Q40 56 0 54 Q-40 56 -70 34Z',
      ),
      edged(pale(PINE, 0.3), PAPER, 'M-52 -8 Q-40 -26 0 -26 Q40 -26 52 -8 Q46 22 0 24 Q-46 22 -52 -8Z'),
      carved(PINE, 'M-30 8 L-14 -18 H14 L30 8 Q0 22 -30 8Z'),
      edged(pale(PINE, 0.5), PAPER, oval(0, -17, 13, 4.5)),
      mirrored(line(PAPER, 1.6, 'M3 -8 L5 12', 'M10 -9 L17 9', 'M10 30 L12 46', 'M28 26 L34 43', 'M44 17 L54 35')),
      put(gull(INDIGO), [10, -60, 0.8]),
    ],
  },
};
