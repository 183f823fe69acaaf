import { BARK, INDIGO, OCHRE, pale, PAPER, PINE, PLUM, RED, ROSE, TEAL } from '../inks';
import { house } from '../parts/buildings';
import { ground, hills } from '../parts/land';
import { cherryBlossom, fir, grass, leaf, plumBlossom } from '../parts/plants';
import { cloud, gull, mist, sky, steam } from '../parts/sky';
import { drop, water, waves } from '../parts/water';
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
  oval,
  patterned,
  put,
  rect,
  repeated,
  star,
  type Art,
} from '../pen';
import type { Stamp } from '../stamp';

function carpStreamer(ink: string): Art {
  return [
    carved(ink, 'M0 -8 Q26 -15 50 -6 L66 -12 L60 0 L67 10 L50 6 Q26 14 0 8Z'),
    fill(PAPER, circle(9, -1, 4.6)),
    fill(ink, circle(9, -1, 2.2)),
    repeated(4, 8, 0, line(PAPER, 1.5, 'M18 -7 q6 3.5 0 7 q6 3.5 0 7')),
  ];
}

function dyeVat(dye: string): Art {
  return [
    carved(BARK, 'M-20 0 C-30 16 -22 38 -12 42 H12 C22 38 30 16 20 0Z'),
    edged(PAPER, BARK, oval(0, 0, 22, 8)),
    fill(dye, oval(0, 0, 18, 5.4)),
    line(PAPER, 1.5, 'M-20 16 l7 6 l7 -5 l6 6 l6 -6 l7 5 l7 -6'),
  ];
}

function clothBolt(ink: string, motif: Art): Art {
  const cloth = 'M-11 -54 H11 C2 -20 12 10 24 36 L4 46 C-10 14 -20 -20 -11 -54Z';
  return [
    carved(ink, cloth),
    inside(cloth, put(motif, [-2, -42], [-3, -23], [-1, -4, 1, -10], [4, 14, 1, -16], [10, 31, 1, -22])),
  ];
}

const floret = around(4, fill(PLUM, oval(0, 3.8, 2.5, 3)));

const hydrangea = [
  put(leaf(PINE), [10, 10, 0.95, 40], [-12, 0, -0.85, 10]),
  carved(pale(PLUM, 0.25), circle(0, 0, 21)),
  floret,
  around(6, put(floret, [0, 14, 1, 45])),
];

export const SLOW_DAYS: Record<string, Stamp> = {
  'settling-in': {
    ring: 'double',
    ringInk: BARK,
    scene: [
      repeated(7, 22, 0, line(pale(BARK, 0.4), 1.6, 'M-66 -80 V10')),
      repeated(3, 0, 24, line(pale(BARK, 0.4), 1.6, 'M-80 -60 H80')),
      edged(pale(BARK, 0.25), BARK, rect(-90, 12, 180, 90)),
      carved(RED, 'M-50 16 H50 Q64 30 66 46 Q56 60 0 60 Q-56 60 -66 46 Q-64 30 -50 16Z'),
      line(PAPER, 1.6, 'M-62 46 Q0 56 62 46'),
      patterned(
        BARK,
        'M-36 34 C-44 -38 56 -44 54 16 Q52 38 20 38Z',
        fill(BARK, circle(36, -18, 19)),
        fill(pale(RED, 0.6), circle(6, -22, 14)),
      ),
      carved(BARK, 'M54 14 C60 44 20 48 2 42 Q-4 34 6 32 C24 36 44 32 46 16Z'),
      edged(PAPER, BARK, oval(-38, 35, 10, 6), oval(-15, 36, 10, 6)),
      patterned(
        BARK,
        'M-51 2 L-52 -22 L-34 -12 Q-26 -14 -18 -12 L-2 -23 L-1 2 C6 40 -58 40 -51 2Z',
        fill(BARK, circle(-50, -14, 17)),
        fill(pale(RED, 0.6), circle(-2, -14, 16)),
      ),
      put(
        mirrored(
          line(BARK, 2, 'M6 0 Q11 5 16 0', 'M0 8 Q3 14 7 11'),
          line(BARK, 1.2, 'M17 8 L30 6', 'M17 12 L29 14'),
          fill(RED, 'M-3 6 H3 L0 10Z'),
        ),
        [-26, 9],
      ),
    ],
  },
  hometown: {
    ring: 'petals',
    ringInk: INDIGO,
    scene: [
      sky(pale(INDIGO, 0.14)),
      put(cloud(PAPER), [-58, -6], [52, 6, 0.8]),
      ground(INDIGO, 60),
      put(house(pale(INDIGO, 0.6), INDIGO), [-52, 58, 0.9], [52, 58, 0.9]),
      put(house(RED, INDIGO), [2, 62, 1.5]),
      put(carpStreamer(INDIGO), [-30, -44, 1.25, -2]),
      put(carpStreamer(RED), [-30, -14, 1.1, 2]),
      line(INDIGO, 3.4, 'M-33 62 V-62'),
      fill(RED, star(-33, -63, 8, 8, 0.5)),
    ],
  },
  'second-home': {
    ring: 'rope',
    ringInk: TEAL,
    scene: [
      water(pale(TEAL, 0.4), -2),
      ground(pale(RED, 0.18), 34),
      put(
        [
          fill(TEAL, rect(18, -44, 8, 24)),
          edged(
            TEAL,
            PAPER,
            'M-9 -46 L0 -66 L9 -46Z',
            rect(-17, -50, 34, 20, 9),
            rect(-29, -35, 58, 26, 12),
            rect(-40, -16, 80, 50, 24),
          ),
          put(fill(PAPER, rect(0, 0, 7, 7, 1)), [-22, -4], [-13, -4], [-22, 5], [-13, 5], [-4, -28]),
        ],
        [-14, 2, 1.02, -18],
      ),
      line(RED, 4.4, 'M6 36 L-8 44 L-10 58', 'M14 38 L4 50 L6 62', 'M22 38 L20 52 L25 62', 'M34 30 L50 26'),
      line(RED, 3, 'M22 20 V2', 'M32 20 L36 4'),
      carved(
        RED,
        oval(22, 28, 19, 13),
        'M46 28 C38 10 52 0 58 0 L56 14 L68 6 C74 22 60 34 46 28Z',
        'M32 42 C38 32 54 36 56 44 L46 45 L52 53 C42 56 32 52 32 42Z',
      ),
      put([edged(PAPER, RED, circle(0, 0, 5)), fill(TEAL, circle(1, 0, 2.4))], [22, 0], [36, 1]),
      line(PAPER, 1.8, 'M22 27 Q28 33 34 26'),
      put(gull(TEAL), [42, -40]),
    ],
  },
  'tea-breaks': {
    ring: 'petals',
    ringInk: PINE,
    scene: [
      sky(pale(PINE, 0.12)),
      fill(pale(ROSE, 0.6), rect(-90, 22, 180, 70)),
      put(steam(PINE), [-26, -34, 1.15]),
      carved(PINE, 'M-56 -20 H4 V14 Q4 32 -12 34 V39 H-40 V34 Q-56 32 -56 14Z'),
      edged(PAPER, PINE, oval(-26, -20, 29, 9)),
      fill(pale(PINE, 0.55), oval(-26, -19, 23, 5.5)),
      put(cherryBlossom(PAPER), [-26, 11, 0.95]),
      edged(pale(PINE, 0.2), PINE, oval(18, 46, 42, 14)),
      put(
        [
          line(PINE, 3, 'M0 52 V-42'),
          edged(pale(PINE, 0.6), PINE, circle(0, 22, 13)),
          edged(PAPER, PINE, circle(0, -1, 13)),
          edged(ROSE, PINE, circle(0, -24, 13)),
          line(PAPER, 2, 'M-7 -26 Q-6 -31 -1 -32'),
        ],
        [28, 34, 1, 68],
      ),
      put(cherryBlossom(ROSE), [22, -50, 0.9, 14], [44, -18, 1.25]),
    ],
  },
  lingering: {
    ring: 'beads',
    ringInk: PLUM,
    scene: [
      put(drop(pale(PINE, 0.45)), [-56, -30], [-30, -56], [-8, -64, 0.8], [-68, 2, 0.7]),
      put(hydrangea, [38, -46, 0.95]),
      carved(PINE, 'M-84 44 Q-10 14 76 42 Q20 96 -84 44Z'),
      line(PAPER, 1.6, 'M-60 48 Q0 58 60 45', 'M-30 53 L-14 66', 'M0 53 L16 64', 'M26 51 L38 57'),
      line(PLUM, 2.4, 'M44 -2 L40 -18', 'M52 -2 L60 -16'),
      fill(PLUM, circle(40, -18, 3.4), circle(60, -16, 3.4)),
      joined(PAPER, PLUM, 'M-62 38 Q-30 22 26 22 Q34 18 36 6 C38 -8 60 -6 58 8 C58 30 48 40 26 40Z'),
      carved(PLUM, circle(-10, -4, 36)),
      line(PAPER, 3, 'M-8 -2 a4 4 0 0 1 -8 0 a9 9 0 0 1 18 0 a15 15 0 0 1 -30 0 a22 22 0 0 1 44 0 Q16 20 -2 30'),
      line(PLUM, 1.8, 'M45 12 Q50 16 54 11'),
    ],
  },
  'slow-and-steady': {
    ring: 'rope',
    ringInk: PINE,
    scene: [
      fill(pale(OCHRE, 0.6), circle(30, -38, 22)),
      put(mist(pale(PINE, 0.35)), [-44, -38], [54, -22, 0.8]),
      ground(pale(OCHRE, 0.6), 42),
      joined(
        pale(PINE, 0.4),
        PINE,
        'M30 16 Q42 10 44 -2 C48 -16 72 -12 70 2 Q68 12 56 13 Q50 26 36 28Z',
        'M-42 24 L-48 46 H-30 L-22 26Z',
        'M12 26 L18 46 H36 L30 24Z',
        'M-50 18 L-68 28 L-46 26Z',
      ),
      patterned(
        PINE,
        'M-54 22 C-52 -42 36 -42 40 22 Q-6 34 -54 22Z',
        sky(PINE),
        line(
          PAPER,
          2.2,
          'M-18 -14 H4 L13 0 L4 14 H-18 L-27 0Z',
          'M-18 -14 L-24 -26',
          'M4 -14 L10 -26',
          'M13 0 H38',
          'M-27 0 H-52',
          'M4 14 L7 21',
          'M-18 14 L-21 21',
          'M-54 15 Q-6 28 40 15',
        ),
      ),
      put(plumBlossom(OCHRE), [-7, 0, 0.8]),
      fill(PINE, circle(58, -3, 2.4)),
      line(PINE, 1.6, 'M60 6 Q65 6 69 3'),
      put(grass(PINE), [-30, 64], [6, 68], [38, 62]),
    ],
  },
  'long-stays-3': {
    ring: 'double',
    ringInk: INDIGO,
    scene: [
      ground(pale(BARK, 0.3), 44),
      line(BARK, 4.4, 'M-80 -44 H80'),
      put(cloud(pale(INDIGO)), [0, -66, 0.7]),
      [
        { x: -44, rim: 18, depth: 0.3 },
        { x: 44, rim: 18, depth: 0.62 },
        { x: 0, rim: 28, depth: 1 },
      ].map(({ x, rim, depth }) =>
        put(
          [
            put(dyeVat(pale(INDIGO, depth)), [0, rim]),
            carved(pale(INDIGO, depth), `M-15 -48 H15 Q17 -10 9 ${rim - 2} H-9 Q-17 -10 -15 -48Z`),
            put(around(8, fill(PAPER, oval(0, -6, 1.6, 3.2))), [0, -32], [0, -8, 0.8]),
          ],
          [x, 0],
        ),
      ),
    ],
  },
  'long-stays-10': {
    ring: 'sparks',
    ringInk: INDIGO,
    scene: [
      sky(pale(OCHRE, 0.25)),
      fill(OCHRE, circle(0, -58, 17)),
      waves(INDIGO, 56),
      line(INDIGO, 4, 'M-80 -48 H80'),
      put(clothBolt(pale(INDIGO, 0.45), fill(PAPER, circle(-5, -4, 2.6), circle(5, 5, 2.6))), [-56, 2]),
      put(clothBolt(pale(INDIGO, 0.45), line(PAPER, 2, 'M-14 -3 H14', 'M-14 3 H14')), [56, 2]),
      put(clothBolt(pale(INDIGO, 0.75), line(PAPER, 2.4, 'M-8 4 L0 -4 L8 4')), [-28, 2]),
      put(clothBolt(pale(INDIGO, 0.75), line(PAPER, 1.8, 'M-7 -3 H7 M-7 3 H7 M-3 -7 V7 M3 -7 V7')), [28, 2]),
      put(clothBolt(INDIGO, put(cherryBlossom(PAPER), [0, 0, 0.58])), [0, 2]),
    ],
  },
  'stopovers-10': {
    ring: 'rails',
    ringInk: RED,
    scene: [
      sky(pale(PINE, 0.2)),
      patterned(
        PINE,
        rect(-52, -66, 104, 46, 9),
        fill(RED, circle(28, -50, 8)),
        hills(pale(PINE, 0.55), -24),
        put(fir(PINE), [-32, -20, 0.7], [-14, -20, 0.5]),
      ),
      carved(RED, rect(-58, -14, 116, 64, 8)),
      fill(PAPER, rect(-52, -8, 54, 52, 4), rect(6, -8, 46, 24, 4), rect(6, 20, 46, 24, 4)),
      fill(RED, circle(-25, 18, 9)),
      put(
        fill(PINE, oval(0, 0, 1.1, 2)),
        [-42, 2, 1, 40],
        [-33, 0, 1, 100],
        [-12, 3, 1, -30],
        [-7, 20, 1, 20],
        [-14, 35, 1, 70],
        [-36, 36, 1, -50],
        [-44, 25],
      ),
      fill(pale(RED, 0.7), 'M10 10 Q14 -6 32 -4 L48 0 V11 Q28 4 10 10Z'),
      repeated(3, 9, 0, line(PAPER, 1.4, 'M22 -3 l-3 9')),
      put([line(PINE, 3.4, circle(0, 0, 8)), fill(RED, circle(0, 0, 3))], [18, 32], [40, 32]),
      line(PINE, 3, 'M-44 58 L46 56', 'M-38 65 L42 61'),
    ],
  },
};
