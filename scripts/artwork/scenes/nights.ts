import { BARK, INDIGO, OCHRE, pale, PAPER, PINE, PLUM, RED, TEAL } from '../inks';
import { eaves } from '../parts/buildings';
import { fuji, ground } from '../parts/land';
import { fir, pine, pineBough, plumBlossom } from '../parts/plants';
import { cloud, crescent, sky, snowfall, stars, steam } from '../parts/sky';
import { drop } from '../parts/water';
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

const inn = [
  edged(PAPER, INDIGO, rect(-34, -58, 68, 58)),
  repeated(3, 20, 0, edged(OCHRE, INDIGO, rect(-27, -52, 14, 15)), line(INDIGO, 1.2, 'M-20 -52 v15', 'M-27 -45 h14')),
  fill(OCHRE, rect(-16, -24, 32, 23)),
  repeated(3, 11, 0, fill(INDIGO, rect(-16, -24, 10, 13))),
  mirrored(line(INDIGO, 1.6, 'M18 -24 V0', 'M23 -24 V0', 'M28 -24 V0')),
  carved(INDIGO, eaves(-57, 46, 20, 28)),
  fill(INDIGO, eaves(-23, 46, 12, 34)),
];

const snowMonkey = [
  mirrored(edged(pale(RED, 0.6), TEAL, circle(38, -6, 7))),
  joined(PAPER, TEAL, oval(0, 52, 42, 34), star(0, -2, 37, 26, 0.93)),
  fill(pale(RED, 0.72), 'M0 -16 C12 -28 30 -16 20 0 C26 30 -26 30 -20 0 C-30 -16 -12 -28 0 -16Z'),
  fill(pale(RED, 0.35), oval(0, 11, 16, 12)),
  mirrored(
    line(PAPER, 2.6, 'M6 -9 Q11 -4 16 -9'),
    line(RED, 2, 'M1.6 6 L3.4 4', 'M0 15 Q6 15 10 11'),
    line(TEAL, 1.6, 'M8 31 l2 6', 'M18 28 l4 6'),
  ),
];

const rock = carved(INDIGO, 'M-14 6 Q-16 -6 -4 -9 Q12 -11 15 2 Q14 10 0 10Z');

export const NIGHTS: Record<string, Stamp> = {
  'nights-3': {
    ring: 'double',
    ringInk: INDIGO,
    scene: [
      sky(pale(INDIGO, 0.25)),
      patterned(
        INDIGO,
        rect(-56, -74, 112, 54),
        mirrored(line(INDIGO, 1.5, 'M40 -80 V-20', 'M24 -56 H60', 'M24 -38 H60')),
        fill(INDIGO, rect(-24, -80, 48, 60)),
        put(crescent(OCHRE), [0, -50]),
        fill(PAPER, star(14, -62, 4), star(-14, -30, 4)),
      ),
      fill(pale(OCHRE, 0.4), rect(-90, -18, 180, 110)),
      edged(PAPER, INDIGO, 'M-38 -12 H38 L58 80 H-58Z'),
      edged(OCHRE, INDIGO, rect(-30, -8, 60, 24, 9)),
      patterned(INDIGO, circle(0, 8, 20), fill(INDIGO, 'M-22 -14 H22 V8 Q12 4 8 -3 Q-4 5 -22 6Z')),
      mirrored(line(INDIGO, 2, 'M4 11 Q8 15 12 11')),
      line(INDIGO, 1.6, 'M-3 19 Q0 21 3 19'),
      edged(INDIGO, INDIGO, 'M-48 32 Q0 22 48 32 L62 82 H-62Z'),
      edged(PAPER, INDIGO, 'M-47 28 Q0 20 47 28 L50 39 Q0 31 -50 39Z', circle(-20, 26, 5), circle(20, 26, 5)),
      put(plumBlossom(OCHRE), [-30, 52, 0.75], [0, 49, 0.75], [30, 52, 0.75], [-14, 68, 0.7], [14, 68, 0.7]),
    ],
  },
  'nights-15': {
    ring: 'sparks',
    ringInk: INDIGO,
    scene: [
      sky(INDIGO),
      stars(PAPER),
      line(PAPER, 1.6, 'M-18 -52 L10 -44', 'M-12 -44 L8 -40'),
      fill(OCHRE, star(18, -40, 10, 5, 0.45)),
      put(fir(pale(INDIGO, 0.55)), [-58, 44, 1.5], [60, 44, 1.6]),
      ground(pale(INDIGO, 0.35), 42),
      line(PAPER, 2.2, 'M-6 -28 L0 -18 L6 -28', 'M-30 28 L-58 52', 'M30 28 L58 52'),
      carved(OCHRE, 'M0 -18 Q18 22 46 52 H-46 Q-18 22 0 -18Z'),
      fill(PAPER, 'M0 2 Q8 30 26 42 L16 52 H-16 L-26 42 Q-8 30 0 2Z'),
      fill(INDIGO, 'M0 10 Q4 36 15 53 H-15 Q-4 36 0 10Z'),
    ],
  },
  'nights-53': {
    ring: 'rails',
    ringInk: INDIGO,
    scene: [
      sky(pale(OCHRE, 0.35)),
      put(fuji(pale(INDIGO, 0.55)), [30, -52, 0.85]),
      fill(pale(INDIGO, 0.55), rect(-90, 18, 180, 80)),
      fill(PAPER, 'M52 18 Q40 40 -70 48 V90 H30 Q70 50 60 18Z'),
      put(pine(INDIGO), [62, 20, 0.6]),
      put(inn, [-26, 40]),
      put(
        [
          line(INDIGO, 4, 'M-2 6 L-8 20', 'M3 6 L8 20'),
          line(INDIGO, 1.8, 'M-15 -10 L-17 21'),
          carved(INDIGO, 'M-5 -14 H5 L14 8 H-11Z'),
          edged(OCHRE, INDIGO, 'M-15 -13 Q0 -30 15 -13Z'),
        ],
        [32, 44, 1.1],
      ),
    ],
  },
  'prefecture-nights-10': {
    ring: 'beads',
    ringInk: PLUM,
    scene: [
      sky(PLUM),
      stars(PAPER),
      fill(pale(OCHRE, 0.6), circle(0, -6, 54)),
      carved(
        PLUM,
        'M-10 44 L-12 68 H12 L10 44Z',
        'M-30 -52 L-14 -42 Q0 -46 14 -42 L30 -52 Q36 -30 32 -16 C44 20 26 48 0 48 C-26 48 -44 20 -32 -16 Q-36 -30 -30 -52Z',
      ),
      fill(pale(PLUM, 0.25), oval(0, 20, 19, 24)),
      put(line(PLUM, 1.8, 'M-3 0 L0 4 L3 0'), [-8, 8], [8, 8], [0, 16], [-9, 24], [9, 24], [0, 32]),
      mirrored(fill(PAPER, circle(14, -22, 13.5)), line(PAPER, 1.5, 'M28 0 Q32 16 24 32')),
      edged(PLUM, OCHRE, circle(-14, -22, 7)),
      line(PLUM, 2.8, 'M7 -22 Q14 -15 21 -22'),
      fill(OCHRE, 'M0 -16 L5 -10 L0 0 L-5 -10Z'),
      carved(OCHRE, 'M-80 50 L80 42 V49 L-80 58Z'),
      mirrored(line(PAPER, 3, 'M8 44 v7', 'M14 43 v7')),
    ],
  },
  'prefecture-nights-47': {
    ring: 'sparks',
    ringInk: INDIGO,
    scene: [
      sky(INDIGO),
      fill(pale(OCHRE, 0.75), circle(0, -6, 63)),
      line(INDIGO, 3.4, 'M-8 4 L26 -30'),
      put(fill(INDIGO, rect(-15, -6.5, 30, 13, 3)), [27, -31, 1, 45]),
      joined(
        PAPER,
        INDIGO,
        'M-26 -24 C-48 -40 -46 -56 -38 -54 Q-26 -46 -21 -26Z',
        'M-20 -26 C-30 -50 -22 -62 -16 -57 Q-10 -44 -14 -26Z',
        oval(-17, -16, 15, 12),
        oval(-24, 16, 17, 23),
        circle(-44, 26, 5.5),
        oval(-16, 38, 14, 4.5),
        'M-16 0 L0 -8 Q7 -5 3 1 L-14 12Z',
      ),
      fill(INDIGO, circle(-12, -18, 2.2)),
      line(INDIGO, 1.6, 'M-26 20 Q-12 18 -14 33'),
      edged(PAPER, INDIGO, oval(26, 13, 13, 8)),
      fill(INDIGO, 'M7 14 H45 Q44 26 38 29 L42 42 H10 L14 29 Q8 26 7 14Z'),
      line(PAPER, 1.6, 'M15 29 H37'),
      put(cloud(pale(INDIGO, 0.45)), [-34, 56, 1.3], [30, 58, 1.4]),
    ],
  },
  'three-springs': {
    ring: 'petals',
    ringInk: RED,
    scene: [
      repeated(17, 10, 0, fill(pale(INDIGO, 0.22), rect(-84, -22, 8, 60, 3))),
      fill(pale(INDIGO, 0.55), rect(-90, 30, 180, 60)),
      put(rock, [-60, 20], [-34, 13, 0.9], [34, 13, -0.9], [60, 20], [0, 12, 1.2]),
      carved(pale(INDIGO, 0.25), oval(0, 36, 62, 20)),
      line(PAPER, 2.2, 'M-46 36 q6 4 12 0 t12 0', 'M-24 46 q6 4 12 0'),
      put(rock, [-58, 50, 1.1], [-32, 61, -1.1], [0, 66, 1.2], [32, 61, 1.1], [58, 50, -1.1]),
      put(
        [line(PAPER, 12, 'M0 0 C-20 -24 20 -40 0 -66'), line(RED, 7.5, 'M0 0 C-20 -24 20 -40 0 -66')],
        [-28, -2, 0.8],
        [0, -2],
        [28, -2, 0.8],
      ),
      put(
        [
          patterned(
            RED,
            'M-16 -8 H16 L13 10 H-13Z',
            line(RED, 2, 'M-16 4 H16'),
            repeated(4, 6, 0, line(RED, 1, 'M-9 -8 V10')),
          ),
          edged(pale(RED, 0.4), RED, oval(0, -8, 16, 4)),
        ],
        [22, 35, 1, 6],
      ),
    ],
  },
  'snow-monkeys': {
    ring: 'beads',
    ringInk: TEAL,
    scene: [
      sky(pale(TEAL, 0.6)),
      snowfall(PAPER),
      put(snowMonkey, [-16, -6, 1.05]),
      put(snowMonkey, [44, 22, 0.58, 10]),
      edged(PAPER, TEAL, rect(-34, -55, 36, 13, 6)),
      line(RED, 2, 'M-26 -53 V-44', 'M-21 -53 V-44'),
      carved(TEAL, 'M-90 42 Q0 54 90 42 V90 H-90Z'),
      line(PAPER, 2, 'M-50 55 Q-16 64 16 57', 'M28 57 Q40 58 50 54', 'M-22 69 Q0 73 22 69'),
      put(steam(PAPER), [48, -16, 1]),
    ],
  },
  'temple-night': {
    ring: 'petals',
    ringInk: INDIGO,
    scene: [
      sky(INDIGO),
      stars(PAPER),
      put(fir(pale(INDIGO, 0.55)), [-62, 50, 1.7], [62, 50, 1.7]),
      line(PAPER, 2.2, 'M0 -44 V-74'),
      repeated(4, 0, 5, line(PAPER, 2, 'M-4 -68 h8')),
      carved(RED, rect(-32, 22, 64, 32), rect(-17, -22, 34, 16)),
      fill(PAPER, 'M-25 8 Q-24 -9 0 -9 Q24 -9 25 8Z'),
      repeated(3, 20, 0, fill(PAPER, rect(-26, 31, 12, 17))),
      carved(RED, eaves(-21, 44, 25, 3), eaves(24, 54, 17, 26)),
      put(cloud(PAPER), [-40, 58, 1.3], [40, 58, -1.3], [0, 70, 1.7]),
    ],
  },
  'ancient-cedar': {
    ring: 'rope',
    ringInk: PINE,
    scene: [
      sky(pale(PINE, 0.18)),
      put(fir(pale(PINE, 0.5)), [-58, 50, 1.7], [60, 50, 1.5]),
      ground(PINE, 52),
      carved(
        BARK,
        'M-48 64 Q-24 46 -28 16 Q-32 -4 -24 -16 L-54 -32 L-48 -42 L-18 -30 L-14 -60 H10 L16 -32 L46 -46 L52 -36 L24 -14 Q32 4 27 20 Q26 48 48 64 L22 60 L12 68 L-4 61 L-20 68 L-26 60Z',
      ),
      line(
        PAPER,
        1.6,
        'M-16 -14 C-24 10 -10 30 -26 54',
        'M-4 -34 C-12 -10 -2 20 -10 54',
        'M8 -26 Q4 -14 8 -4',
        oval(9, 10, 5, 9),
        'M8 26 Q4 42 10 58',
        'M19 -8 C26 14 14 34 28 54',
      ),
      put(pineBough(PINE), [-52, -30, 1.1], [52, -32, 1.1], [-32, -52, 1.3], [32, -54, 1.3], [0, -60, 1.4]),
      put(drop(PINE), [-44, -6, 0.6], [44, -8, 0.6], [-68, -10, 0.5], [68, -10, 0.5]),
    ],
  },
};
