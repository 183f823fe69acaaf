import { range } from 'lodash-es';

import { INDIGO, OCHRE, pale, PAPER, PINE, PLUM, RED, ROSE, TEAL } from '../inks';
import { eaves, highRise } from '../parts/buildings';
import { ground } from '../parts/land';
import { cherryBlossom } from '../parts/plants';
import { cloud, crescent, rays, sky, stars } from '../parts/sky';
import { sailboat, water } from '../parts/water';
import {
  around,
  carved,
  circle,
  edged,
  fill,
  inside,
  joined,
  line,
  mirrored,
  put,
  rect,
  repeated,
  star,
  type Art,
} from '../pen';
import type { Stamp } from '../stamp';

const TOWER = 'M-3 -52 H3 Q8 20 34 66 H20 Q0 36 -20 66 H-34 Q-8 20 -3 -52Z';

function castleStorey(y: number, reach: number): Art {
  return [
    edged(PAPER, INDIGO, rect(-reach, y - 16, reach * 2, 18)),
    mirrored(range(3, reach - 5, 10).map((x) => fill(INDIGO, rect(x, y - 11, 4.4, 6)))),
    fill(INDIGO, eaves(y - 14, reach + 15, 14, reach - 9)),
  ];
}

export const CITIES: Record<string, Stamp> = {
  'tokyo-wards': {
    ring: 'sparks',
    ringInk: INDIGO,
    scene: [
      sky(INDIGO),
      stars(PAPER),
      put(crescent(PAPER), [40, -40, 0.9]),
      put(highRise(pale(INDIGO, 0.55), PAPER, 3, 7), [-40, 66], [62, 72]),
      put(highRise(pale(INDIGO, 0.4), PAPER, 2, 8), [-64, 88], [36, 66]),
      line(PAPER, 2.6, 'M0 -74 V-50'),
      carved(RED, TOWER),
      inside(
        TOWER,
        fill(PAPER, rect(-20, -22, 40, 8), rect(-30, 24, 60, 7)),
        line(PAPER, 1.4, 'M-14 31 L22 50', 'M14 31 L-22 50', 'M-9 8 L12 24', 'M9 8 L-12 24'),
      ),
      carved(RED, rect(-15, -4, 30, 12, 2), rect(-8, -40, 16, 8, 2)),
      repeated(4, 6.4, 0, fill(PAPER, rect(-11.6, 0, 4, 4))),
      fill(pale(INDIGO, 0.4), rect(-60, 68, 120, 20)),
    ],
  },
  'designated-cities': {
    ring: 'rails',
    ringInk: TEAL,
    scene: [
      put(cloud(pale(TEAL, 0.35)), [22, -58]),
      put(highRise(pale(TEAL, 0.55), PAPER, 3, 6), [-62, 42], [-6, 36]),
      fill(TEAL, 'M-46 -42 L-40 -54 H-28 L-22 -42Z'),
      line(TEAL, 2, 'M-34 -54 V-66'),
      put(highRise(TEAL, PAPER, 3, 9), [-34, 42]),
      put(
        [
          fill(PAPER, circle(0, 0, 31)),
          line(RED, 2.4, circle(0, 0, 31), circle(0, 0, 19)),
          around(12, line(RED, 1.5, 'M0 0 V31'), carved(RED, circle(0, 32, 4.4))),
          line(TEAL, 4, 'M-15 48 L0 0 L15 48'),
          carved(TEAL, circle(0, 0, 5)),
        ],
        [36, -4],
      ),
      fill(TEAL, rect(-90, 36, 180, 7)),
      water(pale(TEAL, 0.6), 45),
    ],
  },
  capitals: {
    ring: 'beads',
    ringInk: PINE,
    scene: [
      rays(pale(PINE, 0.16)),
      ground(PINE, 44),
      fill(PAPER, 'M-12 44 H12 L30 82 H-30Z'),
      line(PINE, 1.8, 'M-14 51 H14', 'M-18 58 H18', 'M-22 66 H22', 'M0 -56 V-74'),
      fill(RED, 'M1 -75 L16 -70 L1 -65Z'),
      carved(RED, rect(-62, 4, 124, 40)),
      carved(PINE, 'M-67 3 L-58 -11 H58 L67 3Z'),
      mirrored(
        repeated(2, 0, 17, repeated(3, 12, 0, fill(PAPER, 'M25 21 V13 a3.5 3.5 0 0 1 7 0 V21Z'))),
        line(PAPER, 1.2, 'M18 24 H62'),
      ),
      carved(RED, rect(-16, -32, 32, 76)),
      carved(PINE, 'M-19 -33 C-19 -50 -6 -54 0 -59 C6 -54 19 -50 19 -33Z', 'M-21 16 L0 2 L21 16Z'),
      fill(PAPER, circle(0, -16, 10), 'M-8 44 V30 a8 8 0 0 1 16 0 V44Z'),
      line(PINE, 2, 'M0 -23 V-16 H5'),
    ],
  },
  'twelve-keeps': {
    ring: 'double',
    ringInk: INDIGO,
    scene: [
      sky(pale(ROSE, 0.22)),
      carved(pale(INDIGO, 0.6), 'M-44 38 H44 Q48 62 64 82 H-64 Q-48 62 -44 38Z'),
      repeated(
        2,
        0,
        20,
        line(PAPER, 1.4, 'M-60 49 H60', 'M-60 59 H60'),
        repeated(7, 16, 0, line(PAPER, 1.4, 'M-48 39 v10', 'M-56 49 v10')),
      ),
      castleStorey(36, 40),
      castleStorey(7, 29),
      castleStorey(-22, 19),
      fill(INDIGO, rect(-15, -56, 30, 10)),
      mirrored(fill(INDIGO, 'M8 -55 Q14 -58 11 -67 Q20 -62 15 -52Z')),
      put(edged(PAPER, INDIGO, 'M-13 0 Q-5 -4 0 -13 Q5 -4 13 0Z'), [-20, 19], [20, 19], [0, -10]),
      put(
        cherryBlossom(ROSE),
        [-54, -28, 1],
        [55, -26, 0.9, 20],
        [-38, -52, 0.65],
        [38, -54, 0.6],
        [-60, 36, 1, 30],
        [60, 36, 1],
        [-66, 2, 0.6],
        [66, 2, 0.6],
      ),
    ],
  },
  'old-capitals': {
    ring: 'petals',
    ringInk: PLUM,
    scene: [
      fill(pale(OCHRE, 0.55), circle(22, -14, 44)),
      line(PLUM, 2.2, 'M-26 -46 V-74'),
      repeated(4, 0, 4, line(PLUM, 1.8, 'M-29 -67 h6')),
      put(
        range(5).map((floor) => [
          edged(OCHRE, PLUM, rect(floor - 14, 38 - floor * 20, 28 - floor * 2, 14)),
          fill(PLUM, eaves(40 - floor * 20, 35 - floor * 3, 13, 7)),
        ]),
        [-26, 0],
      ),
      ground(PLUM, 52),
      put(
        [
          carved(
            PLUM,
            'M-12 -22 L-22 -23 Q-26 -27 -21 -30 L-10 -36 L-2 -36 L7 -41 Q7 -33 0 -31 L4 -14 H28 Q36 -14 38 -16 Q40 -10 36 -7 L36 10 L38 30 H34 L28 10 L24 7 H6 L3 30 H-1 L-3 6 Q-12 -4 -12 -22Z',
          ),
          line(PLUM, 3, 'M-2 4 L-10 14 L-8 24', 'M26 6 L23 30'),
          line(PLUM, 2.2, 'M-7 -36 Q-2 -48 4 -58', 'M-3 -45 L6 -47', 'M-10 -36 Q-16 -46 -12 -58', 'M-13 -45 L-20 -50'),
          put(fill(PAPER, circle(0, 0, 1.7)), [-11, -30], [8, -8], [16, -9], [24, -8], [12, -2], [20, -2], [29, -3]),
        ],
        [30, 26],
      ),
    ],
  },
  'night-views': {
    ring: 'sparks',
    ringInk: INDIGO,
    scene: [
      sky(INDIGO),
      stars(PAPER),
      fill(pale(INDIGO, 0.6), 'M-90 0 L-50 -20 L-24 -10 L10 -22 L44 -10 L90 -18 V2 H-90Z'),
      inside(
        'M-90 0 H90 V8 C10 14 10 44 70 62 V90 H-70 V62 C-6 46 -20 16 -90 10Z',
        sky(OCHRE),
        put(repeated(12, 0, 8, line(INDIGO, 1.8, 'M-100 0 H100')), [0, -4, 1, -8]),
        put(around(56, line(INDIGO, 1.6, 'M0 30 V150')), [4, -44]),
      ),
      fill(PAPER, star(-4, 26, 8), star(20, 56, 9), star(-24, 60, 7), star(-38, 8, 6), star(36, 8, 6)),
      put(sailboat(PAPER), [-54, 38, 0.6], [56, 36, 0.5]),
      line(PAPER, 1.6, 'M-80 -40 L80 -76'),
      put(
        [
          line(PAPER, 2.6, 'M0 -24 V-10'),
          joined(PAPER, INDIGO, rect(-18, -11, 36, 26, 7)),
          repeated(3, 10, 0, fill(OCHRE, rect(-14, -6, 8, 10, 1.5))),
          line(INDIGO, 2, 'M-18 9 H18'),
        ],
        [0, -34],
      ),
    ],
  },
};
