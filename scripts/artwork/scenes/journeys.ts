import { BARK, INDIGO, OCHRE, pale, PAPER, PINE, RED, TEAL } from '../inks';
import { fuji, ground, hills } from '../parts/land';
import { cherryBlossom, fir, plumBlossom } from '../parts/plants';
import { cloud, rays, sky } from '../parts/sky';
import { sailboat, water, waves } from '../parts/water';
import {
  around,
  carved,
  circle,
  edged,
  fill,
  line,
  mirrored,
  oval,
  patterned,
  put,
  rect,
  repeated,
  star,
  type Art,
} from '../pen';
import type { Stamp } from '../stamp';

const FAN = 'M-70 -8 A84 84 0 0 1 70 -8 L25 23 A30 30 0 0 0 -25 23Z';
const BULLET_TRAIN = 'M-90 -4 H-4 C26 -4 34 12 62 20 Q78 27 64 34 H-90Z';

function banner(ink: string, crest: Art): Art {
  return [
    carved(ink, 'M0 -76 H21 Q19 -46 23 -16 H0Z'),
    line(BARK, 2.4, 'M0 20 V-82', 'M0 -77 H22'),
    put(crest, [11, -60]),
    line(PAPER, 2.6, 'M4 -34 H18', 'M4 -27 H18.5'),
  ];
}

export const JOURNEYS: Record<string, Stamp> = {
  'prefectures-2': {
    ring: 'rails',
    ringInk: TEAL,
    scene: [
      hills(pale(TEAL), -14),
      put(cloud(pale(TEAL, 0.45)), [-24, -58]),
      water(pale(TEAL, 0.55), 50),
      carved(
        TEAL,
        'M-90 18 H90 V80 H84 V54 A20 22 0 0 0 44 54 V80 H30 V58 A30 28 0 0 0 -30 58 V80 H-44 V54 A20 22 0 0 0 -84 54Z',
      ),
      repeated(11, 14, 0, line(PAPER, 1.6, 'M-74 24 h7')),
      line(TEAL, 3, 'M52 16 V-30'),
      carved(TEAL, 'M34 -46 H58 L67 -36 L58 -26 H34Z'),
      line(PAPER, 2.6, 'M40 -36 H57', 'M52 -41 L57 -36 L52 -31'),
      carved(RED, 'M-58 8 V-22 Q-58 -32 -48 -32 H12 Q22 -32 23 -22 L24 -12 Q38 -12 38 -2 V8Z'),
      repeated(5, 14.4, 0, fill(PAPER, rect(-52, -25, 11, 13, 2))),
      line(PAPER, 2, 'M-58 -6 H26'),
      fill(PAPER, circle(33, -3, 2.4)),
      put([carved(TEAL, circle(0, 0, 8)), fill(PAPER, circle(0, 0, 3))], [-38, 8], [18, 8]),
    ],
  },
  'prefectures-10': {
    ring: 'beads',
    ringInk: BARK,
    scene: [
      rays(pale(TEAL)),
      ground(pale(TEAL, 0.6), 46),
      line(BARK, 6, 'M-16 -32 V-42 Q-16 -49 -9 -49 H9 Q16 -49 16 -42 V-32'),
      carved(BARK, rect(-59, -32, 118, 80, 9)),
      mirrored(
        fill(pale(BARK, 0.5), rect(37, -33, 9, 82)),
        line(PAPER, 2, rect(35, -16, 13, 11, 1), 'M49 47 Q49 38 58 38', 'M49 -31 Q49 -22 58 -22'),
      ),
      put(patterned(PAPER, circle(0, 0, 17), sky(pale(TEAL, 0.35)), put(fuji(TEAL), [0, -9, 0.36])), [-14, -8]),
      put([carved(TEAL, rect(-12, -12, 24, 24)), put(cherryBlossom(PAPER), [0, 0, 0.7])], [19, 2, 0.9, 12]),
      put([fill(PAPER, rect(-20, -10, 40, 21, 3)), put(sailboat(TEAL), [-8, 5, 0.6], [9, 5, 0.5])], [-10, 29, 1, -8]),
      fill(PAPER, star(23, 32, 9, 5, 0.5)),
    ],
  },
  'prefectures-24': {
    ring: 'double',
    ringInk: RED,
    scene: [
      fill(pale(RED, 0.25), rect(0, -90, 90, 180)),
      fill(BARK, oval(0, 62, 52, 9)),
      carved(RED, 'M0 -64 C30 -64 43 -42 45 -18 C66 18 56 62 0 62 C-56 62 -66 18 -45 -18 C-43 -42 -30 -64 0 -64Z'),
      fill(PAPER, 'M0 -42 C16 -54 35 -42 35 -18 C35 6 18 13 0 13 C-18 13 -35 6 -35 -18 C-35 -42 -16 -54 0 -42Z'),
      mirrored(
        line(BARK, 2.2, circle(15, -21, 8.5)),
        fill(BARK, 'M4 -33 Q14 -47 30 -31 Q16 -37 4 -33Z', 'M4 -6 Q18 -11 29 -7 Q26 4 17 6 Q18 -3 4 -6Z'),
        fill(
          PAPER,
          'M14 22 Q24 36 14 52 Q17 36 14 22Z',
          'M27 18 Q40 32 27 48 Q32 32 27 18Z',
          'M39 12 Q51 26 41 40 Q44 26 39 12Z',
        ),
      ),
      fill(BARK, circle(15, -21, 5.4)),
      line(RED, 2.6, 'M-9 4 Q0 -2 9 4', 'M-3 -11 Q0 -15 3 -11'),
      put(plumBlossom(PAPER), [0, 36, 0.85]),
    ],
  },
  'all-prefectures': {
    ring: 'sparks',
    ringInk: RED,
    scene: [
      waves(pale(OCHRE, 0.25), -100),
      mirrored(line(RED, 3, 'M-9 46 L68 -6', 'M-6 49 L18 14', 'M-2 50 L6 10')),
      patterned(
        RED,
        FAN,
        sky(OCHRE),
        put(around(28, fill(pale(OCHRE, 0.55), 'M0 0 V-100 H11Z')), [0, 40]),
        put(fuji(RED), [0, -34, 0.62]),
      ),
      carved(RED, circle(0, 40, 3.5)),
      mirrored(line(RED, 2, 'M0 44 C26 44 22 62 10 56 Q2 52 0 44', 'M0 44 L7 64'), fill(RED, 'M7 62 L14 74 L5 76Z')),
      put(cherryBlossom(RED), [-46, 38, 0.9], [46, 38, 0.9, 20], [0, -63, 0.75]),
      mirrored(fill(OCHRE, star(30, -57, 8), star(54, -42, 6), star(66, 16, 6))),
    ],
  },
  'whole-prefecture': {
    ring: 'rope',
    ringInk: INDIGO,
    scene: [
      sky(pale(INDIGO, 0.16)),
      carved(
        INDIGO,
        'M-36 4 H36 L64 46 Q44 58 24 54 L18 26 H-18 L-24 54 Q-44 58 -64 46Z',
        'M-38 10 C-40 -44 40 -44 38 10Z',
      ),
      mirrored(
        line(PAPER, 1.8, 'M21 34 Q38 38 53 30', 'M23 44 Q42 48 58 38', 'M0 -30 V0', 'M8 -29 Q26 -20 27 4'),
        repeated(4, 8, -0.6, line(OCHRE, 2.4, 'M28 39 l3 11')),
        carved(INDIGO, 'M32 4 L56 -8 Q66 6 58 22 L34 26Z'),
        put(plumBlossom(OCHRE), [48, 10, 0.7]),
        line(OCHRE, 3.4, 'M16 28 Q14 48 0 56 C16 50 20 66 0 57 L10 72'),
      ),
      carved(INDIGO, 'M-34 8 Q0 -2 34 8 Q22 28 0 28 Q-22 28 -34 8Z'),
      mirrored(carved(OCHRE, 'M4 8 C34 0 30 -34 48 -54 L38 -53 L35 -66 C16 -40 22 -14 2 -6Z')),
      carved(OCHRE, circle(0, 2, 11)),
      fill(INDIGO, star(0, 2, 8, 4, 0.5)),
    ],
  },
  'whole-prefectures-5': {
    ring: 'beads',
    ringInk: RED,
    scene: [
      sky(pale(RED, 0.14)),
      hills(pale(BARK, 0.3), 30),
      put(banner(RED, fill(PAPER, star(0, 0, 8, 4, 0.7))), [-56, 48, 0.95, -12]),
      put(banner(RED, fill(PAPER, star(0, 1, 8, 3, 0.5))), [37, 44, 0.95, 12]),
      put(banner(BARK, line(PAPER, 2.6, circle(0, 0, 6))), [-35, 30, 1, -6]),
      put(banner(BARK, put(plumBlossom(PAPER), [0, 0, 0.66])), [14, 28, 1, 6]),
      put(banner(RED, fill(PAPER, circle(0, 0, 7))), [-11, 16, 1.05]),
      ground(BARK, 58),
      patterned(BARK, 'M-80 32 Q-40 40 0 32 Q40 40 80 32 V60 H-80Z', line(BARK, 5, 'M-80 48 H80')),
      put(
        [carved(RED, circle(0, 0, 9)), around(4, fill(PAPER, star(0, 3.8, 3, 4, 0.7)))],
        [-32, 48],
        [0, 47],
        [32, 48],
      ),
    ],
  },
  'day-of-10': {
    ring: 'rails',
    ringInk: PINE,
    scene: [
      hills(pale(PINE), 6),
      ground(pale(PINE, 0.5), 40),
      put(fir(PINE), [-58, 42, 1.3], [58, 42, 1.3]),
      fill(PAPER, 'M-24 40 H24 L50 82 H-50Z'),
      line(PINE, 3.4, 'M-16 42 L-34 82', 'M16 42 L34 82', 'M-28 55 H28', 'M-33 64 H33', 'M-38 74 H38'),
      line(PINE, 2.2, 'M0 -52 L-13 -61 L0 -70 L13 -61Z', 'M-60 -71 H60'),
      carved(PINE, 'M-28 34 H28 L23 48 H-23Z'),
      patterned(
        PINE,
        'M-36 36 V-32 Q-36 -52 0 -52 Q36 -52 36 -32 V36Z',
        fill(RED, 'M-40 -2 L0 8 L40 -2 V40 H-40Z', rect(-40, -56, 80, 19)),
      ),
      mirrored(fill(PINE, rect(3, -31, 27, 24, 4)), carved(PAPER, circle(22, 19, 4.5))),
      line(PAPER, 1.8, 'M-24 -14 L-15 -25', 'M9 -14 L18 -25'),
      edged(PAPER, PINE, circle(0, -46, 5.5), rect(-7, 16, 14, 13, 1), rect(-4, 37, 8, 6)),
    ],
  },
  'day-of-50': {
    ring: 'rails',
    ringInk: INDIGO,
    scene: [
      fill(RED, circle(44, -38, 14)),
      put(fuji(pale(INDIGO, 0.5)), [-8, -58, 1.1]),
      fill(pale(INDIGO, 0.5), rect(-90, 20, 180, 18)),
      carved(PAPER, BULLET_TRAIN),
      patterned(
        INDIGO,
        BULLET_TRAIN,
        fill(INDIGO, 'M-90 17 H20 L36 23 H-90Z', rect(-90, 29, 170, 6), 'M6 2 Q22 2 33 12 Q14 13 6 2Z'),
        repeated(7, 11, 0, fill(INDIGO, rect(-78, 4, 7, 8, 2))),
      ),
      fill(RED, oval(56, 23, 5, 2)),
      carved(INDIGO, rect(-90, 39, 180, 50)),
      repeated(4, 30, 0, fill(PAPER, rect(-56, 49, 22, 60, 11))),
    ],
  },
};
