import { BARK, INDIGO, OCHRE, pale, PAPER, PINE, RED, ROSE } from '../inks';
import { paperLantern, torii } from '../parts/buildings';
import { ground } from '../parts/land';
import { cherryBlossom, fir, grass, leaf, mapleLeaf, pineBough, plumBlossom, reeds } from '../parts/plants';
import { cloud, rays, sky, steam } from '../parts/sky';
import { water } from '../parts/water';
import {
  around,
  carved,
  circle,
  edged,
  fill,
  inside,
  line,
  mirrored,
  oval,
  patterned,
  put,
  rect,
  repeated,
} from '../pen';
import type { Stamp } from '../stamp';

const swallow = [
  carved(
    INDIGO,
    'M36 -14 Q30 -24 18 -18 C10 -40 -12 -54 -42 -56 Q-14 -38 -6 -10 L-24 6 L-66 12 L-34 16 L-54 42 L-18 16 L0 12 Q8 34 0 58 C22 40 28 18 24 4 Q34 0 37 -8 L46 -12Z',
  ),
  fill(PAPER, 'M24 -4 Q4 10 -18 12 Q0 -4 20 -9Z', circle(29, -15, 2)),
  fill(RED, 'M37 -10 Q34 -1 25 2 L22 -9Z'),
];

const goose = [
  carved(
    INDIGO,
    'M-30 4 L-12 -2 Q-14 -20 -26 -34 Q0 -28 8 -4 L28 -8 Q34 -13 39 -9 L46 -6 L36 -3 L12 5 Q0 14 -18 9Z',
    'M-6 8 Q-6 20 -14 28 Q4 24 8 5Z',
  ),
  line(PAPER, 1.2, 'M-12 -22 L-2 -6', 'M27 -8 L28 -2'),
];

const QUARTER = 'M0 -16 H-90 V-100 H0Z';

export const RETURNS: Record<string, Stamp> = {
  'welcome-back': {
    ring: 'double',
    ringInk: INDIGO,
    scene: [
      sky(pale(INDIGO, 0.14)),
      put(cloud(PAPER), [-50, -18], [30, -54]),
      fill(INDIGO, 'M14 62 L80 54 V64 L14 70Z'),
      put(swallow, [-8, -8, 0.98, 8]),
      put(
        [
          carved(INDIGO, circle(0, 0, 8)),
          fill(RED, 'M-6 -4 L-9 -15 L-2 -9 L2 -16 L3 -5Z'),
          fill(PAPER, circle(3, -1, 1.5)),
        ],
        [33, 35],
        [51, 32],
      ),
      patterned(
        RED,
        'M18 41 L70 35 Q66 66 44 66 Q24 64 18 41Z',
        sky(pale(RED, 0.3)),
        repeated(3, 2, 7, line(RED, 1.6, 'M18 46 q5 4 10 -1 q5 4 10 -1 q5 4 10 -1 q5 4 10 -1 q5 4 10 -1')),
      ),
    ],
  },
  regular: {
    ring: 'beads',
    ringInk: INDIGO,
    scene: [
      sky(pale(RED, 0.2)),
      repeated(9, 10, 0, line(INDIGO, 2, 'M-58 0 V60')),
      line(INDIGO, 2.6, 'M-58 42 H22'),
      fill(pale(INDIGO, 0.6), rect(-90, 60, 180, 30), rect(-90, -90, 180, 44)),
      repeated(11, 14, 0, line(PAPER, 1.6, 'M-70 -80 V-50'), carved(INDIGO, circle(-70, -47, 5))),
      carved(INDIGO, 'M-61 -34 H24 L27 28 H0 L-4 14 L-5 29 H-30 L-33 14 L-35 28 H-63Z'),
      fill(INDIGO, rect(-66, -37, 95, 12, 2)),
      put(
        [fill(PAPER, 'M-20 0 H20 Q18 14 8 16 V19 H-8 V16 Q-18 14 -20 0Z'), put(steam(PAPER), [0, -4, 0.75])],
        [-18.5, -8],
      ),
      line(INDIGO, 2.4, 'M51 -42 V-20'),
      put(paperLantern(RED, INDIGO), [51, 4, 1.15]),
    ],
  },
  'hundred-visits': {
    ring: 'rope',
    ringInk: RED,
    scene: [
      sky(pale(RED, 0.12)),
      mirrored(put(fir(pale(BARK, 0.5)), [62, 28, 1.1])),
      fill(pale(BARK, 0.5), rect(-90, 26, 180, 70)),
      fill(PAPER, 'M-5 24 H5 L40 82 H-40Z'),
      line(BARK, 1.6, 'M-9 34 H9', 'M-15 43 H15', 'M-22 54 H22', 'M-30 68 H30'),
      put(
        [torii(RED, BARK), mirrored(fill(BARK, rect(20, -7, 11, 8)))],
        [0, 34, 0.24],
        [0, 40, 0.46],
        [0, 48, 0.85],
        [0, 60, 1.52],
      ),
    ],
  },
  'familiar-face': {
    ring: 'petals',
    ringInk: RED,
    scene: [
      rays(pale(RED, 0.28)),
      edged(
        PAPER,
        BARK,
        'M-30 0 C-46 30 -42 62 -26 62 H26 C42 62 46 30 30 0Z',
        'M-30 22 C-56 12 -62 -14 -58 -34 C-54 -48 -36 -44 -38 -30 L-28 0Z',
        oval(-22, 60, 14, 7),
        oval(22, 60, 14, 7),
      ),
      line(BARK, 1.6, 'M-52 -36 v7', 'M-46 -37 v7'),
      line(RED, 7, 'M-26 4 Q2 20 29 4'),
      patterned(
        BARK,
        'M-31 -34 L-30 -62 L-10 -50 Q2 -53 14 -50 L34 -62 L35 -34 C50 20 -46 20 -31 -34Z',
        fill(BARK, circle(32, -48, 17)),
      ),
      put(
        mirrored(
          fill(RED, 'M18 -26 L28 -33 V-19Z', 'M-3.5 5 H3.5 L0 9Z'),
          line(BARK, 2.6, 'M8 -2 Q14 -9 21 -2'),
          line(BARK, 1.8, 'M0 9 Q4 17 10 12', 'M20 7 L32 5', 'M20 12 L30 14'),
        ),
        [2, -22],
      ),
      put(
        [
          carved(RED, rect(-14, -21, 28, 42, 14)),
          line(PAPER, 1.4, 'M-9 -13 H9', 'M-9 13 H9'),
          put(plumBlossom(PAPER), [0, 0, 0.7]),
        ],
        [6, 40, 1, 10],
      ),
      edged(PAPER, BARK, 'M36 16 Q18 16 16 25 Q20 35 39 32'),
      edged(pale(RED, 0.4), BARK, circle(-4, 16, 5.5)),
    ],
  },
  'migrating-bird': {
    ring: 'double',
    ringInk: INDIGO,
    scene: [
      sky(pale(INDIGO, 0.22)),
      carved(pale(OCHRE, 0.75), circle(10, -14, 48)),
      water(INDIGO, 52),
      put(goose, [18, -24, 1.05, -12], [-38, 8, 0.72, -12], [26, 26, 0.62, -12], [-42, -38, 0.45, -12]),
      put(reeds(INDIGO), [56, 60, 0.7]),
    ],
  },
  'four-seasons': {
    ring: 'petals',
    ringInk: PINE,
    scene: [
      ground(pale(PINE, 0.5), 60),
      inside(
        circle(0, -16, 58),
        edged(pale(RED, 0.22), PAPER, QUARTER),
        edged(PINE, PAPER, rect(0, -100, 90, 84)),
        edged(RED, PAPER, rect(0, -16, 90, 48)),
        edged(pale(PINE, 0.45), PAPER, rect(-90, -16, 90, 48)),
      ),
      put(cherryBlossom(pale(RED, 0.75)), [-17, -53, 0.9], [-38, -32, 0.9, 20]),
      put(leaf(pale(PINE, 0.3)), [8, -48, 0.85, -55], [22, -36, 0.85, -45], [28, -25, 0.8, -10]),
      put(mapleLeaf(PAPER), [40, 0, 0.72, 20], [22, 18, 0.62, -10]),
      put(around(6, line(PAPER, 1.8, 'M0 0 V-12', 'M-3.5 -10 L0 -6.5 L3.5 -10')), [-40, -1], [-22, 18, 0.85]),
      carved(PINE, 'M-14 66 Q-4 50 -4 4 L-20 -14 L-17 -17 L-3 -6 L-2 -34 H2 L3 -6 L17 -17 L20 -14 L4 4 Q4 50 14 66Z'),
      put(grass(PINE), [-34, 60], [34, 60]),
    ],
  },
  'four-seasons-15': {
    ring: 'sparks',
    ringInk: PINE,
    scene: [
      sky(pale(ROSE, 0.3)),
      fill(PAPER, circle(12, -20, 48)),
      line(PINE, 1.8, 'M-74 -14 H-52 a7 7 0 1 0 -7 -7', 'M-76 -6 H-44'),
      line(PINE, 6, 'M-74 54 L-36 36 L10 36 L44 20 L70 22'),
      line(PINE, 3, 'M-40 38 L-50 16', 'M10 36 L30 56', 'M44 20 L56 -12', 'M-2 20 L0 34', 'M8 18 L9 34'),
      carved(PINE, 'M-46 6 L-20 -6 Q-8 -22 6 -26 C10 -46 36 -46 39 -32 L50 -29 L39 -24 C42 6 18 28 -16 12 L-42 16Z'),
      fill(pale(PINE, 0.3), 'M36 -20 C36 4 18 20 -6 13 Q20 6 24 -16Z'),
      line(PAPER, 1.7, circle(28, -32, 3.4), 'M12 -18 Q14 2 -18 4', 'M4 -13 Q0 -5 -10 -3'),
      put(
        plumBlossom(ROSE),
        [-52, 24, 1.1],
        [-26, 46, 1.3],
        [30, 54, 1.2],
        [46, 22, 1.2],
        [57, -10, 0.95],
        [2, 62, 0.7],
      ),
    ],
  },
  'three-years': {
    ring: 'beads',
    ringInk: PINE,
    scene: [
      fill(pale(BARK, 0.16), circle(0, -16, 52)),
      water(pale(PINE, 0.4), 46),
      put(reeds(PINE), [-64, 46, 0.9], [62, 48, -0.8]),
      carved(BARK, 'M-52 60 Q-56 30 -32 22 H30 Q56 30 52 60 Q0 72 -52 60Z'),
      repeated(3, 10, 0, line(PAPER, 3, 'M-9 39 l-2 17')),
      mirrored(carved(PINE, 'M18 18 C24 -14 52 -10 38 16 L48 22 H18Z')),
      carved(PINE, oval(0, -4, 25, 26), oval(0, -28, 31, 18), circle(-17, -44, 11), circle(17, -44, 11)),
      fill(pale(PINE, 0.25), oval(0, 3, 13, 17)),
      mirrored(
        fill(PAPER, circle(17, -45, 7)),
        line(BARK, 2.4, 'M12 -45 Q17 -41 22 -45'),
        line(PAPER, 2, 'M0 -21 Q14 -21 22 -29'),
        carved(PINE, 'M13 0 H21 L18 18 L24 25 H6 L12 18Z'),
      ),
    ],
  },
  'old-friends': {
    ring: 'double',
    ringInk: BARK,
    scene: [
      fill(pale(BARK, 0.16), circle(0, -8, 62)),
      fill(PINE, oval(0, 40, 36, 8)),
      fill(BARK, 'M-20 40 C-2 28 -30 14 -14 -6 C-4 -18 8 -20 -2 -42 H6 C22 -16 4 -8 2 2 C0 14 18 24 14 40Z'),
      line(BARK, 4.4, 'M0 8 Q30 24 44 8', 'M-12 2 Q-36 10 -44 -4', 'M6 -18 Q26 -10 32 -24', 'M2 -24 Q-20 -18 -26 -32'),
      line(PAPER, 1.3, 'M-2 34 C2 22 -14 12 -6 -2'),
      put(pineBough(PINE), [-26, -36, 0.9], [32, -28, 1], [2, -52, 1.15], [-44, -8, 1.1], [44, 4, 1.1]),
      carved(BARK, rect(-48, 41, 96, 6, 2), 'M-43 47 H43 L37 62 H30 V67 H20 V62 H-20 V67 H-30 V62 H-37Z'),
      line(PAPER, 1.4, 'M-42 48 H42'),
    ],
  },
  pilgrimage: {
    ring: 'rope',
    ringInk: BARK,
    scene: [
      put(rays(pale(OCHRE, 0.4)), [0, -30]),
      carved(OCHRE, circle(0, -36, 26)),
      ground(pale(BARK, 0.3), 52),
      edged(pale(OCHRE, 0.5), BARK, rect(-36, 4, 72, 30)),
      mirrored(
        line(BARK, 4, 'M14 6 V56', 'M36 6 V56', 'M52 4 V56'),
        line(BARK, 2, 'M14 27 H48'),
        line(BARK, 4.4, 'M42 -22 L54 -52', 'M46 -22 L34 -52'),
      ),
      fill(BARK, rect(-50, 33, 100, 5), rect(-8, 12, 16, 22)),
      carved(BARK, 'M-62 8 L-48 -24 H48 L62 8Z', rect(-54, -29, 108, 5)),
      line(PAPER, 1.4, 'M-48 -22 H48', 'M-57 2 H57'),
      repeated(5, 12, 0, edged(PAPER, BARK, circle(-24, -34, 4))),
      patterned(BARK, 'M-11 36 H11 L18 68 H-18Z', repeated(4, 0, 6.5, line(BARK, 1.8, 'M-20 42 H20'))),
    ],
  },
};
