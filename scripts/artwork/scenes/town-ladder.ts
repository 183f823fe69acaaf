import { BARK, INDIGO, OCHRE, pale, PAPER, PINE, RED, ROSE } from '../inks';
import { farmhouse, house } from '../parts/buildings';
import { ground, hills, peak } from '../parts/land';
import { cherryBlossom, fir, grass, leaf } from '../parts/plants';
import { cloud, mist, rays, sky } from '../parts/sky';
import { drop, waves } from '../parts/water';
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

const CLOTH = 'M-36 -50 H36 C33 -22 40 6 36 34 Q18 42 0 35 T-36 36 C-32 6 -39 -22 -36 -50Z';

const wheel = [
  fill(PAPER, circle(0, 0, 22)),
  around(12, line(INDIGO, 1, 'M0 0 V21')),
  line(INDIGO, 4.4, circle(0, 0, 22)),
];

const persimmon = [
  carved(RED, rect(-15, -11, 30, 25, 12)),
  fill(BARK, 'M0 -14 L11 -12 L5 -8 L7 -3 L0 -7 L-7 -3 L-5 -8 L-11 -12Z'),
  line(PAPER, 1.6, 'M-10 1 Q-10 6 -6 8'),
];

function paperCrane(ink: string): Art {
  return [
    edged(pale(ink, 0.6), PAPER, 'M-12 14 L-30 -54 L14 -6Z'),
    edged(ink, PAPER, 'M2 28 L72 -20 L28 38Z', 'M-24 38 L-54 -24 L-45 -27 L2 26Z', 'M-46 -27 L-68 -10 L-53 -27Z'),
    edged(pale(ink, 0.6), PAPER, 'M-22 38 L-12 10 L4 0 L26 38 L2 32Z'),
    edged(ink, PAPER, 'M-12 22 L2 -14 L50 -56 L28 4 L20 30Z'),
    line(PAPER, 1.4, 'M48 -53 L4 26'),
    fill(ink, 'M-46 -26 L-52 -29 L-69 -8 L-48 -18Z'),
  ];
}

const ARCHIPELAGO = [
  'M24 -68 Q34 -56 47 -56 L51 -47 Q39 -45 35 -38 L23 -43 L20 -36 L14 -38 L15 -47 L23 -52Z',
  'M19 -31 L28 -32 Q34 -18 26 -7 L25 13 L21 23 L15 20 L10 27 L-4 28 L-11 39 L-17 33 L-15 25 L-42 31 L-44 25 L-29 15 L-12 15 L-5 1 L-2 6 Q16 -4 16 -19Z',
  'M-36 35 L-22 31 L-20 39 L-28 40 L-33 46Z',
  'M-56 35 L-46 33 L-40 41 L-44 55 L-52 55 L-50 44 L-56 42Z',
];

export const TOWN_LADDER: Record<string, Stamp> = {
  'first-town': {
    ring: 'petals',
    ringInk: INDIGO,
    scene: [
      sky(pale(ROSE, 0.2)),
      fill(INDIGO, oval(0, 72, 70, 20)),
      line(PAPER, 1.8, oval(0, 66, 14, 3.5), oval(0, 67, 30, 8.5)),
      line(INDIGO, 5, 'M-80 -48 H80'),
      patterned(
        INDIGO,
        CLOTH,
        fill(pale(INDIGO, 0.3), 'M-40 -30 q10 -6 20 0 t20 0 t20 0 t20 0 V50 H-40Z'),
        fill(pale(INDIGO, 0.62), 'M-40 -14 q10 6 20 0 t20 0 t20 0 t20 0 V50 H-40Z'),
        fill(INDIGO, 'M-40 4 q10 -6 20 0 t20 0 t20 0 t20 0 V50 H-40Z'),
        fill(PAPER, 'M0 -20 L24 2 H16 V25 H-16 V2 H-24Z'),
        put(fill(INDIGO, rect(0, 0, 6, 6)), [-7, 3], [1, 3], [-7, 11], [1, 11]),
      ),
      put(drop(INDIGO), [0, 46, 0.75]),
      put(cherryBlossom(ROSE), [-56, -20, 1.1, 10], [57, 14, 1.1, 30], [-56, 22, 0.7], [55, -26, 0.7], [0, -65, 0.7]),
    ],
  },
  'towns-10': {
    ring: 'double',
    ringInk: INDIGO,
    scene: [
      put(cloud(pale(INDIGO)), [8, -62, 0.9]),
      put(house(pale(INDIGO, 0.5)), [-50, -14], [-8, -22], [50, -14]),
      ground(INDIGO, 52),
      put(wheel, [-36, 29], [37, 29]),
      line(RED, 4.4, 'M-36 29 H-4 L-18 -8', 'M-36 29 L-15 1', 'M-4 29 Q12 22 26 -2', 'M37 29 L22 -18'),
      line(INDIGO, 4, 'M22 -18 Q20 -25 8 -22', 'M-4 29 L2 40 H7'),
      carved(INDIGO, 'M-29 -15 Q-18 -15 -8 -11 Q-16 -6 -28 -8Z', circle(-4, 29, 5)),
      patterned(
        RED,
        'M29 -16 H52 L48 2 H34Z',
        repeated(4, 5, 0, line(RED, 1.4, 'M33 -16 V2')),
        line(RED, 1.4, 'M28 -7 H52'),
      ),
      repeated(3, 26, 0, line(PAPER, 3, 'M-33 66 h14')),
    ],
  },
  'towns-50': {
    ring: 'rope',
    ringInk: BARK,
    scene: [
      hills(pale(RED), 22),
      ground(pale(BARK, 0.5), 38),
      fill(PAPER, 'M14 38 C30 54 -30 54 -34 82 H16 C6 62 50 56 28 38Z'),
      put(farmhouse(BARK), [18, 40, 1.05]),
      put(grass(BARK), [-48, 52], [-28, 48], [42, 64]),
      line(BARK, 5, 'M-84 -18 L-48 -44 L-10 -54 L40 -56'),
      line(BARK, 2.6, 'M-50 -42 L-44 -14', 'M-14 -52 L-8 -40', 'M30 -56 L34 -46'),
      put(leaf(BARK), [-30, -50, 0.8, -50], [4, -56, 0.8, -40], [42, -52, 0.9, 40]),
      put(persimmon, [-44, -6, 1.15, -6], [-8, -31, 1.05], [33, -35, 0.85, 8]),
    ],
  },
  'towns-100': {
    ring: 'double',
    ringInk: PINE,
    scene: [
      put(rays(pale(OCHRE, 0.35)), [2, -24]),
      fill(OCHRE, circle(2, -28, 21)),
      put(peak(pale(PINE, 0.6)), [-42, -48, 0.9], [46, -42, 0.9]),
      carved(PINE, 'M-90 22 Q-40 -20 0 -8 Q40 -20 90 26 V90 H-90Z'),
      fill(PAPER, 'M-2 -9 C46 4 -40 6 -34 26 C-30 42 44 36 -24 82 H26 C70 26 -16 32 -16 23 C-16 14 58 4 4 -9Z'),
      line(
        OCHRE,
        2.6,
        'M6 74 L12 66',
        'M17 58 Q19 54 19 50',
        'M13 41 L5 37',
        'M-5 34 L-14 31',
        'M-24 25 L-21 19',
        'M-12 15 L-4 12',
      ),
      put(fir(pale(PINE, 0.35)), [-54, 42, 0.8], [-32, 66, 0.75], [50, 48, 0.9], [40, 18, 0.55]),
    ],
  },
  'towns-300': {
    ring: 'rope',
    ringInk: INDIGO,
    scene: [
      fill(pale(RED, 0.85), circle(8, -8, 58)),
      ground(INDIGO, 60),
      line(INDIGO, 3.4, 'M-6 36 L-14 52 L-20 60', 'M10 36 L18 58 H28'),
      carved(
        INDIGO,
        'M-26 14 L-68 30 L-60 34 L-64 41 L-16 36Z',
        circle(12, -20, 19),
        'M26 -28 Q48 -27 57 -14 L26 -11Z',
      ),
      line(PAPER, 1.4, 'M32 -18 L50 -16'),
      fill(PAPER, circle(19, -21, 4.6)),
      fill(INDIGO, circle(20.4, -21, 2.3)),
      patterned(
        INDIGO,
        'M-4 -8 Q12 0 27 -5 Q38 16 33 38 Q-10 48 -46 22 Q-22 12 -4 -8Z',
        line(
          INDIGO,
          3.6,
          'M2 -6 Q-12 16 -36 30',
          'M7 -4 Q-2 20 -20 38',
          'M13 -3 Q10 20 -2 42',
          'M19 -3 Q21 20 14 43',
          'M24 -4 Q31 18 26 42',
        ),
      ),
      put(
        [
          carved(PAPER, 'M-40 0 Q-34 -22 0 -22 Q34 -22 40 0Z'),
          patterned(
            INDIGO,
            'M-39 0 Q-33 -21 0 -21 Q33 -21 39 0Z',
            mirrored(line(INDIGO, 1.4, 'M0 -22 V0', 'M2 -22 Q12 -14 13 0', 'M4 -22 Q24 -16 27 0')),
          ),
        ],
        [8, -32, 1, -10],
      ),
    ],
  },
  'towns-1000': {
    ring: 'petals',
    ringInk: RED,
    scene: [
      fill(pale(OCHRE, 0.22), circle(0, 0, 80)),
      put(mist(pale(OCHRE, 0.6)), [-56, 22], [58, 30]),
      put(paperCrane(OCHRE), [4, -58, 0.3], [-24, 58, 0.3, -8], [24, 58, 0.3, 8]),
      put(paperCrane(RED), [0, 0, 1.02]),
    ],
  },
  'all-towns': {
    ring: 'sparks',
    ringInk: INDIGO,
    scene: [
      waves(pale(INDIGO, 0.2), -100),
      carved(RED, circle(-34, -32, 22)),
      put(mist(PAPER), [-44, -20, 0.9]),
      put(carved(INDIGO, ...ARCHIPELAGO), [7, -2, 0.98]),
      edged(PAPER, INDIGO, circle(34, 48, 18)),
      fill(INDIGO, 'M32 51 L34 44 L40 39 L42 42 L37 47 L35 52Z', circle(28, 54, 1.8), circle(23, 55, 2.2)),
      fill(RED, star(54, 0, 10), star(-2, -58, 7), star(-6, 58, 7)),
    ],
  },
};
