import { range } from 'lodash-es';

import { BARK, INDIGO, OCHRE, pale, PAPER, PINE, PLUM, RED, TEAL } from '../inks';
import { eaves, paperLantern, torii } from '../parts/buildings';
import { ground, hills, peak } from '../parts/land';
import { leaf, mapleLeaf, palm } from '../parts/plants';
import { rays, sky, snowfall, steam } from '../parts/sky';
import { swell, water, waves } from '../parts/water';
import {
  around,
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

const kokeshi = [
  patterned(
    BARK,
    'M-12 -14 H12 Q20 -10 18 6 L19 62 H-19 L-18 6 Q-20 -10 -12 -14Z',
    line(RED, 4, 'M-20 -5 H20', 'M-20 55 H20'),
    line(BARK, 1.4, 'M-20 1 H20', 'M-20 49 H20'),
    put(around(10, fill(RED, oval(0, -6.5, 2, 4.5))), [0, 14], [0, 36]),
  ),
  patterned(
    BARK,
    rect(-24, -58, 48, 45, 21),
    fill(BARK, 'M-26 -60 H26 V-24 H19 L16 -41 H-16 L-19 -24 H-26Z'),
    fill(RED, oval(0, -56, 10, 5)),
  ),
  mirrored(line(BARK, 1.9, 'M5 -32 Q9 -36 13 -32'), fill(pale(RED, 0.4), circle(12, -25, 3.4))),
  fill(RED, oval(0, -22, 2.8, 2)),
];

const safflower = [
  line(BARK, 2, 'M0 0 V50'),
  put(leaf(BARK), [0, 22, 0.5, -40], [0, 32, -0.5, 40]),
  fill(RED, star(0, -4, 11, 14, 0.6)),
  carved(BARK, oval(0, 5, 5, 4)),
];

const wisteria = range(7).map((step) =>
  put(mirrored(fill(PLUM, oval(4.6, 0, 4.4, 3.4)), fill(pale(PLUM, 0.5), circle(0, 4, 3))), [
    0,
    step * 9 - step ** 2 * 0.3,
    1.25 - step * 0.13,
  ]),
);

const takoyaki = [
  patterned(
    BARK,
    circle(0, 0, 16),
    sky(pale(RED, 0.35)),
    fill(BARK, 'M-18 -18 H18 V-2 Q12 6 8 0 Q2 9 -4 1 Q-12 6 -18 -3Z'),
  ),
  line(PAPER, 1.7, 'M-10 -5 L-5 -11 L-2 -4 L3 -12 L6 -4 L10 -9'),
];

const mandarin = [
  carved(OCHRE, oval(0, 0, 16, 14)),
  fill(PAPER, circle(-8, 1, 1), circle(-5, 6, 1), circle(-10, 6, 1)),
  put(leaf(INDIGO), [0, -11, 0.6, -30]),
  fill(INDIGO, star(0, -10, 4, 5, 0.5)),
];

export const REGIONS: Record<string, Stamp> = {
  hokkaido: {
    ring: 'rope',
    ringInk: BARK,
    scene: [
      put(peak(pale(BARK, 0.35)), [-30, -66], [32, -58]),
      water(pale(BARK, 0.55), 44),
      carved(
        BARK,
        'M-62 8 C-66 -24 -40 -32 -18 -28 C-4 -38 14 -34 24 -24 Q42 -28 50 -12 L65 -5 Q67 6 56 8 L30 14 L26 26 L32 44 Q40 46 39 51 H18 L6 28 L2 44 Q8 47 6 51 H-12 L-14 26 L-26 25 L-36 44 Q-29 47 -30 51 H-52 L-52 34Z',
        circle(26, -27, 6.5),
      ),
      fill(PAPER, circle(44, -10, 2.2), circle(26, -27, 2.4)),
      line(
        PAPER,
        1.5,
        'M16 -16 Q12 -4 18 6',
        'M6 -20 Q1 -8 6 4',
        'M-34 -8 Q-24 4 -29 18',
        'M-20 -18 l-4 7',
        'M-12 -14 l-4 7',
        'M-46 -14 l-4 7',
        'M6 28 L5 18',
      ),
      put(
        [
          carved(RED, 'M-26 0 Q-8 -15 18 -3 L29 -10 L26 0 L29 10 L18 3 Q-8 14 -26 0Z'),
          fill(PAPER, circle(-18, -1, 1.6)),
          line(PAPER, 1.3, 'M-12 -5 Q-9 0 -12 5', 'M-5 0 H14'),
        ],
        [51, 21, -0.95, 112],
      ),
      fill(BARK, 'M46 -6 L65 -5 Q67 6 56 8 L44 8Z'),
    ],
  },
  tohoku: {
    ring: 'petals',
    ringInk: RED,
    scene: [
      sky(pale(RED, 0.18)),
      snowfall(PAPER),
      ground(pale(BARK, 0.5), 54),
      put(safflower, [-60, 2, 1, -8], [62, 6, 0.9, 8]),
      put(kokeshi, [-20, -2, 1.05, -3], [27, 14, 0.8, 5]),
    ],
  },
  kanto: {
    ring: 'double',
    ringInk: PLUM,
    scene: [
      sky(pale(PLUM, 0.12)),
      ground(pale(PLUM, 0.45), 62),
      mirrored(fill(RED, rect(38, -44, 9, 120))),
      fill(RED, rect(-70, -41, 140, 8)),
      carved(PLUM, eaves(-44, 72, 30, 44)),
      repeated(11, 9, 0, line(PAPER, 1.3, 'M-45 -66 V-49')),
      put(paperLantern(RED, PLUM), [0, 14, 1.8]),
      put(
        [
          fill(PAPER, circle(0, 0, 17)),
          around(3, fill(PLUM, circle(0, -6.5, 5.2), 'M-3 -11 C6 -18 17 -8 14 4 Q12 -8 2 -8Z')),
        ],
        [0, 14],
      ),
      put(wisteria, [-62, -28, 1.1], [62, -28, 1.1]),
    ],
  },
  chubu: {
    ring: 'beads',
    ringInk: INDIGO,
    scene: [
      sky(pale(INDIGO, 0.2)),
      fill(RED, circle(44, -48, 11)),
      put(peak(INDIGO), [-50, -40], [52, -26], [-10, -66, 1.2]),
      carved(pale(INDIGO, 0.5), 'M-60 82 L-42 58 L-10 54 L30 56 L60 82Z'),
      line(PAPER, 6, 'M-6 42 V54 H0', 'M10 42 V54 H17'),
      joined(PAPER, INDIGO, 'M-56 8 L-30 12 Q-10 0 10 2 C8 -24 38 -26 38 -6 Q36 4 40 16 C44 52 -20 56 -38 28 L-54 20Z'),
      edged(pale(INDIGO, 0.4), PAPER, 'M40 -11 L48 -6 L40 -3Z'),
      fill(RED, 'M21 -12 Q26 -24 33 -13Z'),
      fill(INDIGO, circle(28, -8, 2.6)),
      line(INDIGO, 2, 'M30 -8 L38 -7', 'M18 16 C18 38 -12 38 -26 20', 'M-12 20 Q-4 27 6 26', 'M-4 14 Q2 19 9 18'),
    ],
  },
  kinki: {
    ring: 'beads',
    ringInk: RED,
    scene: [
      rays(pale(RED, 0.18)),
      mirrored(line(RED, 8, 'M14 -16 C40 -2 60 -14 54 -30 Q48 -38 42 -30', 'M14 -12 C40 14 70 14 68 -2')),
      carved(RED, oval(0, -38, 29, 28)),
      line(PAPER, 6, 'M-26 -50 Q0 -58 26 -50'),
      repeated(6, 8.5, 0, line(BARK, 1.5, 'M-23 -50 l3 -6')),
      edged(PAPER, BARK, 'M26 -51 L32 -63 L37 -57Z', 'M26 -51 L40 -51 L37 -44Z'),
      mirrored(fill(PAPER, circle(12, -37, 6)), fill(BARK, circle(11, -36, 3))),
      line(PAPER, 2.8, circle(0, -24, 4.6)),
      put(takoyaki, [-18, 10], [18, 10], [-34, 28], [34, 28], [0, 29]),
      patterned(
        BARK,
        'M-64 26 Q0 50 64 26 L44 60 Q0 68 -44 60Z',
        line(BARK, 1.3, 'M-56 39 Q0 58 56 39', 'M-50 50 Q0 64 50 50'),
      ),
    ],
  },
  chugoku: {
    ring: 'double',
    ringInk: RED,
    scene: [
      hills(pale(TEAL, 0.3), 16),
      mirrored(carved(RED, rect(43, 16, 6, 40), rect(24, 26, 28, 4)), fill(TEAL, 'M39 17 L46 10 L53 17Z')),
      put(torii(RED, TEAL), [0, 52, 1.25]),
      waves(TEAL, 42),
      put(
        mapleLeaf(RED),
        [-30, -54, 0.85, -30],
        [6, -58, 1, 14],
        [38, -53, 0.65, 50],
        [-65, -6, 0.65, -10],
        [66, -8, 0.6, 30],
      ),
    ],
  },
  shikoku: {
    ring: 'rope',
    ringInk: INDIGO,
    scene: [
      sky(pale(OCHRE, 0.2)),
      carved(INDIGO, 'M-58 6 C-56 40 -36 54 -22 58 V66 H22 V58 C36 54 56 40 58 6Z'),
      patterned(
        INDIGO,
        oval(0, 6, 57, 19),
        sky(OCHRE),
        [34, 24, 14].map((reach) => [
          line(INDIGO, 8, oval(-6, 10, reach + 6, reach / 2)),
          line(PAPER, 5, oval(-6, 10, reach + 6, reach / 2)),
        ]),
      ),
      line(INDIGO, 3.4, 'M-26 -44 L62 -58', 'M-26 -38 L66 -44'),
      repeated(
        4,
        7,
        -0.8,
        line(INDIGO, 8.4, 'M-14 -46 C-18 -26 -10 -14 -15 8'),
        line(PAPER, 5, 'M-14 -46 C-18 -26 -10 -14 -15 11'),
      ),
      put(steam(pale(INDIGO, 0.5)), [-44, -18, 0.9]),
      put(line(PAPER, 2, 'M-8 0 q4 -6 8 0 t8 0'), [-32, 36], [-8, 44]),
      put(mandarin, [50, 38, 1], [28, 56, 0.95]),
    ],
  },
  kyushu: {
    ring: 'petals',
    ringInk: PINE,
    scene: [
      sky(pale(RED, 0.18)),
      joined(
        PAPER,
        PINE,
        circle(2, -28, 8),
        circle(8, -42, 13),
        circle(26, -50, 15),
        circle(44, -42, 12),
        circle(28, -36, 10),
      ),
      line(PINE, 1.6, 'M18 -46 Q24 -56 32 -48', 'M34 -38 Q42 -44 45 -37'),
      carved(RED, 'M-90 40 Q-42 22 -24 -16 L-14 -20 L-6 -15 L4 -21 L14 -15 L22 -17 Q44 22 90 40Z'),
      line(PAPER, 1.8, 'M-16 -10 L-22 8 L-32 20', 'M-2 -8 L-5 10 L0 24', 'M14 -8 L20 10 L34 24'),
      swell(PINE, 36),
      put(palm(PINE), [-56, 40, 1.1, 4]),
      put(
        [
          around(5, carved(RED, oval(0, -10, 8, 9))),
          fill(PAPER, star(0, 0, 9, 5, 0.3)),
          line(PAPER, 2, 'M0 0 L12 -12'),
        ],
        [34, 48, 1.05],
      ),
    ],
  },
};
