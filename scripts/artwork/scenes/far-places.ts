import { BARK, INDIGO, OCHRE, pale, PAPER, PINE, RED, ROSE, TEAL } from '../inks';
import { house } from '../parts/buildings';
import { ground, hills, peak } from '../parts/land';
import { fir, grass, plumBlossom } from '../parts/plants';
import { gull, mist, rays, sky, snowfall, stars } from '../parts/sky';
import { water, waves } from '../parts/water';
import { around, carved, circle, edged, fill, joined, line, mirrored, oval, put, rect, repeated, star } from '../pen';
import type { Stamp } from '../stamp';

const pony = [
  carved(
    BARK,
    'M-30 -14 Q-10 -12 4 -16 Q12 -36 26 -38 L29 -45 L33 -36 L46 -20 Q46 -12 39 -14 L28 -20 Q24 -8 22 4 L19 16 L20 34 H13 L10 14 Q-4 16 -16 12 L-24 22 L-22 34 H-29 L-33 20 L-31 10 Q-42 -6 -30 -14Z',
    'M-32 -13 C-52 -14 -44 10 -54 20 Q-36 18 -36 -4Z',
  ),
  line(BARK, 5, 'M8 10 L3 32', 'M-18 10 L-13 32'),
  line(BARK, 3, 'M22 -37 l-9 -2', 'M17 -33 l-10 -1', 'M13 -28 l-10 0', 'M9 -22 l-10 1'),
  fill(PAPER, circle(32, -28, 1.7)),
];

const camel = [
  fill(
    INDIGO,
    'M-30 -6 Q-28 -18 -22 -24 Q-16 -30 -10 -16 Q-2 -34 6 -18 Q10 -8 18 -10 Q22 -14 22 -28 Q24 -36 32 -33 L42 -29 Q43 -24 38 -24 L31 -24 C32 -4 24 4 12 6 Q-6 12 -26 4Z',
  ),
  line(INDIGO, 4, 'M8 4 L14 18 L15 34', 'M4 4 L2 20 L-3 33', 'M-22 2 L-18 18 L-16 34', 'M-26 0 L-30 18 L-35 32'),
  line(INDIGO, 2, 'M-29 -8 Q-36 -2 -35 8', 'M25 -33 L23 -38'),
  fill(PAPER, circle(31, -29, 1.3)),
  edged(OCHRE, PAPER, 'M-16 -15 Q-10 -11 -4 -16 V0 H-16Z'),
];

const thatchedHouse = [
  edged(BARK, BARK, 'M0 -66 L36 -12 H30 V6 H-30 V-12 H-36Z'),
  put(fill(PAPER, rect(-3.5, 0, 7, 8)), [0, -44], [-6, -28], [6, -28], [-18, -10], [-6, -10], [6, -10], [18, -10]),
  joined(PAPER, BARK, 'M0 -76 Q4 -76 7 -70 L44 -12 Q42 -6 36 -9 L0 -64 L-36 -9 Q-42 -6 -44 -12 L-7 -70 Q-4 -76 0 -76Z'),
];

export const FAR_PLACES: Record<string, Stamp> = {
  'north-end': {
    ring: 'sparks',
    ringInk: INDIGO,
    scene: [
      put(rays(pale(OCHRE, 0.3)), [0, -58]),
      water(pale(INDIGO, 0.6), 14),
      carved(INDIGO, 'M0 -46 L34 44 H-34Z', rect(-44, 44, 88, 9), rect(-58, 55, 116, 30)),
      fill(PAPER, 'M0 -8 L17 44 H-17Z'),
      line(PAPER, 1.6, 'M0 -40 V-8', 'M-44 44 H44', 'M-56 66 H56'),
      fill(INDIGO, rect(-8, 30, 16, 14)),
      carved(OCHRE, star(0, -58, 19), circle(0, 4, 6)),
      put(gull(INDIGO), [-46, -22, 1.1], [46, -12, 0.9], [54, -34, 0.6]),
    ],
  },
  'east-end': {
    ring: 'sparks',
    ringInk: INDIGO,
    scene: [
      sky(pale(OCHRE, 0.3)),
      fill(pale(OCHRE, 0.55), circle(32, 20, 48)),
      carved(OCHRE, circle(32, 20, 27)),
      fill(PAPER, 'M-26 -37 L80 -62 V-26Z'),
      put(gull(INDIGO), [22, -18, 0.8], [52, -24, 0.6]),
      waves(INDIGO, 22),
      carved(INDIGO, 'M-90 36 H-2 L6 50 L2 60 L16 90 H-90Z'),
      put(
        [
          edged(PAPER, INDIGO, rect(-34, 18, 26, 18), 'M-11 -26 H11 L16 36 H-16Z', rect(-9, -44, 18, 16)),
          fill(OCHRE, circle(0, -37, 5)),
          fill(
            INDIGO,
            'M-13 -44 Q0 -64 13 -44Z',
            rect(-18, -30, 36, 6, 2),
            rect(-3, -14, 6, 9, 3),
            rect(-3, 2, 6, 9, 3),
            rect(-5, 22, 10, 18, 5),
            rect(-28, 23, 7, 6),
          ),
          line(INDIGO, 2, 'M0 -52 V-61'),
        ],
        [-26, 0],
      ),
      put(grass(PAPER), [-40, 56], [-16, 64]),
    ],
  },
  'south-end': {
    ring: 'sparks',
    ringInk: TEAL,
    scene: [
      sky(TEAL),
      put(
        fill(PAPER, circle(0, 0, 1.5)),
        [-54, -40],
        [-66, -12],
        [-34, -60],
        [44, -54],
        [62, -20],
        [-44, -6],
        [50, 0],
        [16, -14],
      ),
      line(pale(TEAL, 0.55), 1.4, 'M4 -62 L-4 0', 'M-28 -36 L30 -40'),
      fill(PAPER, star(4, -62, 13), star(-4, -2, 15), star(-28, -36, 13), star(30, -40, 10)),
      water(pale(TEAL, 0.4), 44),
      put(
        [
          fill(
            PAPER,
            'M4 -20 Q22 -26 38 -20 L48 -22 L60 -10 Q60 -4 53 -5 L42 -8 L38 0 V12 H32 L30 1 H14 L10 12 H4 Q-2 -10 4 -20Z',
          ),
          line(PAPER, 3, 'M49 -21 Q38 -26 40 -35', 'M50 -21 Q58 -26 54 -34'),
          line(PAPER, 2.2, 'M-12 -8 L8 -12', 'M-52 -8 V-28', 'M-39 -8 V-28', 'M-26 -8 V-28', 'M-13 -8 V-28'),
          edged(ROSE, PAPER, 'M-59 -26 L-52 -36 H-13 L-6 -26Z', rect(-55, -13, 45, 13)),
          put([edged(TEAL, PAPER, circle(0, 0, 10)), around(6, line(PAPER, 1.5, 'M0 0 V10'))], [-32, 3]),
          fill(TEAL, circle(51, -15, 1.4)),
        ],
        [0, 42],
      ),
    ],
  },
  'west-end': {
    ring: 'sparks',
    ringInk: BARK,
    scene: [
      sky(pale(RED, 0.22)),
      fill(RED, circle(0, -8, 54)),
      put(mist(PAPER), [-50, -36], [56, -4, 0.8]),
      water(pale(RED, 0.55), 24),
      carved(BARK, 'M-90 46 Q-20 36 46 44 L40 58 L48 90 H-90Z'),
      put(pony, [-2, 8]),
      put(grass(PAPER), [-36, 62], [-6, 68], [22, 60]),
    ],
  },
  'smallest-village': {
    ring: 'petals',
    ringInk: TEAL,
    scene: [
      sky(pale(TEAL, 0.16)),
      put(peak(pale(TEAL, 0.6)), [-46, -48], [46, -50], [0, -70]),
      fill(pale(TEAL, 0.6), rect(-90, 30, 180, 60)),
      carved(TEAL, 'M-52 18 Q0 -8 52 18Z'),
      put(house(RED, TEAL), [-29, 13, 0.8, -8], [29, 13, 0.8, 8], [0, 8, 1.1]),
      carved(RED, 'M-56 18 H56 C54 44 36 56 20 59 L22 68 H-22 L-20 59 C-36 56 -54 44 -56 18Z'),
      line(PAPER, 1.8, 'M-53 25 H53', 'M-20 59 H20'),
      put(plumBlossom(PAPER), [0, 42, 0.9], [-28, 38, 0.6], [28, 38, 0.6]),
    ],
  },
  'dinosaur-valley': {
    ring: 'rope',
    ringInk: PINE,
    scene: [
      fill(pale(OCHRE, 0.6), circle(-30, -34, 22)),
      hills(pale(PINE, 0.25), 30),
      ground(OCHRE, 54),
      line(PINE, 8, 'M4 20 L18 36 L14 54 H26'),
      carved(
        PINE,
        'M-76 -4 Q-44 10 -22 -10 Q-8 -20 4 -24 C6 -46 16 -56 30 -54 L58 -46 Q66 -40 61 -31 L32 -31 L54 -18 Q52 -11 44 -13 L26 -18 Q28 12 4 28 L-6 38 L-10 50 L2 54 V58 H-20 L-20 40 L-24 28 Q-60 26 -76 -4Z',
      ),
      repeated(4, 6, 0, fill(PINE, 'M37 -32 l2.5 6 l2.5 -6Z')),
      line(PINE, 4, 'M22 -2 L36 2 L39 9', 'M36 2 L43 3'),
      fill(PAPER, circle(29, -43, 3.4), circle(55, -41, 1.4)),
      line(
        PAPER,
        1.8,
        'M-22 22 C-26 0 4 0 2 24',
        'M-4 -17 l5 7',
        'M-14 -12 l4 7',
        'M-25 -5 l3 7',
        'M-36 2 l1 7',
        'M-48 4 v6',
      ),
      edged(PAPER, PINE, oval(48, 42, 9, 12)),
      fill(PINE, circle(45, 38, 2), circle(51, 46, 2.4)),
      put(grass(PINE), [-44, 56, 1.3]),
    ],
  },
  'praying-roofs': {
    ring: 'beads',
    ringInk: BARK,
    scene: [
      sky(pale(INDIGO, 0.7)),
      snowfall(PAPER),
      put(fir(PAPER), [-66, 30, 1.1], [68, 34, 0.9]),
      ground(PAPER, 30),
      put(thatchedHouse, [42, 28, 0.68], [-16, 42, 1.2]),
      line(pale(INDIGO, 0.5), 2.4, 'M-34 60 Q-10 56 8 62', 'M24 50 Q40 46 54 50', 'M0 71 H22'),
    ],
  },
  meridian: {
    ring: 'rails',
    ringInk: INDIGO,
    scene: [
      sky(pale(INDIGO, 0.16)),
      line(
        pale(INDIGO, 0.5),
        1.5,
        oval(0, 0, 40, 80),
        oval(0, 0, 64, 80),
        'M-80 0 H80',
        'M-80 -44 Q0 -28 80 -44',
        'M-80 44 Q0 28 80 44',
      ),
      line(RED, 4, 'M0 -82 V-60'),
      carved(
        INDIGO,
        rect(-19, 6, 38, 80),
        rect(-30, -42, 60, 56, 5),
        'M-20 -45 A20 20 0 0 1 20 -45Z',
        'M-66 62 A23 23 0 0 1 -20 62 V82 H-66Z',
      ),
      fill(PAPER, circle(0, -14, 23)),
      put(around(12, line(INDIGO, 2, 'M0 17 V20')), [0, -14]),
      line(RED, 3.4, 'M-8 -20 L0 -14 L12 -24'),
      mirrored(repeated(4, 0, 13, fill(PAPER, rect(7, 22, 7, 7)))),
      line(RED, 4, 'M0 18 V82'),
      put(
        [
          mirrored(line(RED, 4.6, 'M3 6 Q4 22 11 20', 'M8 4 Q18 16 21 6')),
          carved(RED, circle(0, -5, 13)),
          mirrored(fill(PAPER, circle(5, -5, 2.6))),
          line(PAPER, 1.5, circle(0, 2, 2)),
        ],
        [46, 30, 1.05, 10],
      ),
    ],
  },
  'raft-village': {
    ring: 'rope',
    ringInk: TEAL,
    scene: [
      mirrored(fill(pale(TEAL, 0.35), 'M90 -70 L52 -48 L44 -18 L26 20 H90Z'), put(fir(TEAL), [62, 16, 1.4])),
      waves(TEAL, 12),
      put(
        repeated(4, -5, 8, carved(BARK, rect(-44, 0, 104, 7, 3.5)), fill(PAPER, circle(56, 3.5, 1.8))),
        [0, 22, 1, 8],
      ),
      line(PAPER, 2, 'M-26 19 L-46 47', 'M38 28 L18 56'),
      carved(
        BARK,
        'M-8 -30 H10 L12 -4 L22 10 L22 28 H14 L12 13 L1 4 L-8 14 L-16 24 L-24 22 L-12 -2Z',
        circle(3, -37, 8),
      ),
      line(BARK, 6, 'M8 -25 L24 -20', 'M-6 -25 L-14 -12 L0 -6'),
      line(PAPER, 6, 'M44 -36 L-62 38'),
      line(BARK, 3, 'M48 -39 L-62 38'),
      fill(BARK, circle(23, -21, 4), circle(0, -6, 4)),
      edged(pale(BARK, 0.3), BARK, 'M-18 -40 L3 -57 L24 -40Z'),
    ],
  },
  'sand-dunes': {
    ring: 'double',
    ringInk: INDIGO,
    scene: [
      sky(INDIGO),
      stars(PAPER),
      fill(PAPER, circle(2, -4, 56)),
      fill(pale(OCHRE, 0.55), 'M-90 20 Q-56 -2 -20 18 Q40 30 90 4 V90 H-90Z'),
      carved(OCHRE, 'M-90 50 Q-10 20 90 44 V90 H-90Z'),
      repeated(3, 6, 10, line(PAPER, 1.7, 'M-60 54 q12 -8 24 -4 t24 -2 t24 0 t24 2 t24 2')),
      put(camel, [0, 2, 1.05]),
    ],
  },
  spaceport: {
    ring: 'sparks',
    ringInk: INDIGO,
    scene: [
      sky(INDIGO),
      stars(PAPER),
      put(
        [
          carved(RED, 'M-13 34 Q-18 54 0 84 Q18 54 13 34Z'),
          fill(PAPER, 'M-6 34 Q-8 48 0 64 Q8 48 6 34Z'),
          carved(PAPER, 'M-10 28 V-44 Q-9 -60 0 -68 Q9 -60 10 -44 V28Z'),
          fill(RED, rect(-10, -22, 20, 48), circle(0, -44, 5)),
          fill(INDIGO, rect(-10, -32, 20, 6)),
          mirrored(edged(PAPER, INDIGO, 'M11 34 V2 L17 -10 L23 2 V28 L27 36Z')),
        ],
        [4, -4, 1, 18],
      ),
      joined(
        PAPER,
        INDIGO,
        circle(-58, 52, 18),
        circle(-36, 64, 16),
        circle(-10, 78, 14),
        circle(18, 70, 16),
        circle(44, 58, 19),
      ),
      line(INDIGO, 1.8, 'M-58 48 q10 -4 12 6', 'M34 56 q6 -10 16 -4', 'M10 70 q6 -8 14 -2'),
    ],
  },
};
