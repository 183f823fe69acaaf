import { INDIGO, OCHRE, pale, PAPER, PINE, PLUM, RED, TEAL } from '../inks';
import { eaves, house, torii } from '../parts/buildings';
import { fuji, ground, hills, peak } from '../parts/land';
import { fir, pineBough, reeds } from '../parts/plants';
import { cloud, gull, mist, sky } from '../parts/sky';
import { water, waves } from '../parts/water';
import { around, carved, circle, edged, fill, line, mirrored, oval, patterned, put, rect, repeated } from '../pen';
import type { Stamp } from '../stamp';

const dragonfly = [
  mirrored(
    edged(PAPER, RED, 'M2 -10 C20 -26 52 -26 52 -17 C50 -8 20 -6 2 -10Z', 'M2 -5 C20 -6 46 -2 44 7 C38 14 14 4 2 -5Z'),
    line(RED, 1.2, 'M6 -11 L44 -17', 'M6 -4 L37 5'),
  ),
  carved(RED, oval(0, -7, 6, 11), 'M-3.4 0 H3.4 L2.4 50 H-2.4Z', circle(-4, -21, 5), circle(4, -21, 5)),
  repeated(5, 0, 8, line(PAPER, 1.2, 'M-3 10 H3')),
];

const iris = [
  line(PINE, 2.4, 'M0 0 V34', 'M-3 34 Q-5 18 -12 8', 'M3 34 Q5 18 11 10'),
  carved(PLUM, 'M0 0 Q-7 -9 0 -17 Q7 -9 0 0Z', 'M0 0 Q-12 -9 -14 5 Q-6 8 0 0Z', 'M0 0 Q12 -9 14 5 Q6 8 0 0Z'),
];

export const SCENERY: Record<string, Stamp> = {
  landlocked: {
    ring: 'rope',
    ringInk: PINE,
    scene: [
      put(peak(pale(PINE, 0.35)), [-44, -26, 0.8], [50, -18, 0.8], [4, -6, 0.8]),
      hills(pale(PINE, 0.6), 50),
      ground(PINE, 62),
      put(fir(PINE), [-46, 64], [-24, 66, 0.8], [26, 66, 0.8], [46, 64], [0, 66, 0.6]),
      put(dragonfly, [4, -26, 1.1, 20]),
    ],
  },
  'three-views': {
    ring: 'double',
    ringInk: PINE,
    scene: [
      sky(pale(RED, 0.16)),
      put(torii(RED), [32, -14, 0.62]),
      fill(pale(PINE, 0.5), 'M-90 -14 Q-50 -70 -8 -14Z'),
      waves(pale(PINE, 0.35), -18),
      edged(PAPER, PINE, 'M-44 -14 Q30 0 84 34 L72 50 Q20 6 -54 -12Z'),
      put(
        pineBough(PINE),
        [-38, -16, 0.4],
        [-22, -12, 0.48],
        [-3, -6, 0.56],
        [18, 3, 0.64],
        [40, 14, 0.74],
        [62, 28, 0.84],
      ),
      carved(PINE, 'M-56 68 Q-44 56 -48 44 Q-20 34 12 44 Q8 58 22 78 H-8 Q-8 54 -18 54 Q-28 54 -28 78Z'),
      line(PAPER, 1.4, 'M-42 49 H-28', 'M-42 56 H-33', 'M-6 50 H6', 'M-2 58 H8'),
      line(PAPER, 9, 'M-30 38 C-38 24 -22 20 -30 10'),
      line(PINE, 5, 'M-30 42 C-38 24 -22 20 -30 10', 'M-50 26 L-32 31 L-10 28'),
      put(pineBough(PINE), [-54, 22, 0.75], [-8, 24, 0.75], [-32, 9, 0.9]),
    ],
  },
  'three-gardens': {
    ring: 'petals',
    ringInk: PINE,
    scene: [
      water(pale(PINE, 0.35), 22),
      line(PLUM, 5, 'M14 24 Q48 -4 84 22'),
      line(PLUM, 2, 'M14 12 Q48 -16 84 10', 'M18 20 V8', 'M33 12 V1', 'M48 9 V-2', 'M63 11 V0'),
      line(PINE, 5, 'M80 -30 Q56 -28 44 -44 L20 -54'),
      put(pineBough(PINE), [18, -60], [52, -44, 1.1], [40, -24, 0.8]),
      carved(PINE, 'M-80 70 V46 Q-60 36 -44 48 L-36 70Z', oval(6, 52, 15, 8)),
      put(
        [
          carved(PINE, 'M-12 0 Q-26 20 -32 52 H-23 Q-18 22 0 6 Q16 20 21 48 H30 Q26 20 12 0Z', rect(-20, -6, 40, 8, 2)),
          edged(PAPER, PINE, rect(-13, -26, 26, 19)),
          fill(PLUM, rect(-8, -22, 7, 11), rect(1, -22, 7, 11)),
          carved(PINE, eaves(-26, 33, 18, 5), circle(0, -48, 5.5)),
        ],
        [-20, 0],
      ),
      put(iris, [44, 38, 0.9]),
    ],
  },
  'around-fuji': {
    ring: 'double',
    ringInk: INDIGO,
    scene: [
      sky(INDIGO),
      put(mist(PAPER), [-48, -36], [50, -26], [-62, -8, 0.8], [22, -62, 0.8], [-22, -62, 0.6], [70, 0, 0.7]),
      put([line(PAPER, 7, 'M-100 84 Q-36 56 -11 0 H11 Q36 56 100 84'), fuji(RED)], [0, -42, 1.15]),
      fill(RED, rect(-80, 50, 160, 40)),
      put(cloud(PAPER), [-42, 34, 1.1], [46, 26, 0.9]),
      put(repeated(9, 15, 0, put(fir(INDIGO), [0, 0, 0.7])), [-60, 66]),
      fill(INDIGO, rect(-80, 63, 160, 30)),
    ],
  },
  'around-biwa': {
    ring: 'beads',
    ringInk: TEAL,
    scene: [
      sky(pale(OCHRE, 0.22)),
      fill(OCHRE, circle(-38, -36, 18)),
      hills(pale(TEAL, 0.35), 10),
      water(pale(TEAL, 0.65), 24),
      put(
        [
          repeated(5, 14, 0, carved(TEAL, rect(-30, 22, 4, 26))),
          edged(PAPER, TEAL, rect(-23, -10, 46, 32)),
          fill(OCHRE, 'M-8 20 V4 Q0 -8 8 4 V20Z'),
          line(
            TEAL,
            2.2,
            'M-35 13 H80',
            'M-14 -8 V22',
            'M14 -8 V22',
            'M-34 13 V22',
            'M34 13 V22',
            'M48 13 V42',
            'M62 13 V42',
          ),
          fill(TEAL, rect(-38, 20, 120, 6)),
          carved(TEAL, eaves(-8, 45, 34, 2), circle(0, -46, 4.6)),
        ],
        [10, 0],
      ),
      put(reeds(TEAL), [-56, 58, 0.9]),
      put(gull(TEAL), [44, -46, 0.8], [60, -30, 0.6], [-8, -62, 0.7]),
    ],
  },
  'four-ends': {
    ring: 'rails',
    ringInk: INDIGO,
    scene: [
      waves(pale(INDIGO, 0.28), -100),
      edged(PAPER, INDIGO, circle(0, 0, 52), circle(0, 0, 43)),
      around(32, line(INDIGO, 1.6, 'M0 44 V51')),
      put(
        around(4, edged(PAPER, RED, 'M0 0 L-10 -14 L0 -48Z'), edged(RED, RED, 'M0 0 L10 -14 L0 -48Z')),
        [0, 0, 1, 45],
      ),
      around(4, edged(PAPER, INDIGO, 'M0 0 L-14 -14 L0 -76Z'), edged(INDIGO, INDIGO, 'M0 0 L14 -14 L0 -76Z')),
      carved(RED, circle(0, 0, 7)),
    ],
  },
  'every-corner': {
    ring: 'rails',
    ringInk: PINE,
    scene: [
      sky(pale(PINE, 0.3)),
      edged(
        pale(PINE, 0.6),
        PAPER,
        'M-90 -30 L-40 -24 L-30 -90Z',
        'M10 -90 L22 -40 L60 -20 L90 -50Z',
        'M-50 20 L-10 40 L-20 90 L-70 70Z',
        'M40 14 L90 20 L60 80 L26 56Z',
      ),
      edged(
        PINE,
        PAPER,
        'M-90 -30 L-40 -24 L-50 20 L-90 34Z',
        'M60 -20 L90 -50 V20 L40 14Z',
        'M-10 40 L26 56 L34 90 H-20Z',
      ),
      put(carved(RED, rect(-7, 44, 14, 46, 5)), [-8, -10, 1, -42]),
      carved(RED, circle(-8, -10, 48)),
      patterned(
        PAPER,
        circle(-8, -10, 40),
        hills(pale(PINE, 0.25), 0),
        ground(PINE, 12),
        put(house(RED, PINE), [-18, 14, 1.25]),
        put(fir(PINE), [17, 14, 1.05]),
        line(pale(PINE, 0.5), 3, 'M-34 -28 Q-26 -40 -12 -42'),
      ),
    ],
  },
};
