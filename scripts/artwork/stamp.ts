import { PAPER } from './inks';
import { around, circle, fill, inside, line, markup, star, type Art } from './pen';

const SCENE_RADIUS = 80;

const RINGS = {
  double: (ink) => [line(ink, 6, circle(0, 0, 91)), line(ink, 2, circle(0, 0, 83.6))],
  beads: (ink) => [line(ink, 11, circle(0, 0, 88.5)), around(40, fill(PAPER, circle(0, 88.5, 2.2)))],
  rope: (ink) => [line(ink, 10, circle(0, 0, 88.5)), around(44, line(PAPER, 1.6, 'M-6 83 C1 84 -1 93 6 94'))],
  petals: (ink) => [
    around(36, fill(ink, 'M-7.8 87 Q-6 95 0 95 Q6 95 7.8 87Z')),
    line(ink, 6, circle(0, 0, 85.8)),
    line(PAPER, 1.3, circle(0, 0, 86.4)),
  ],
  rails: (ink) => [line(ink, 2.8, circle(0, 0, 92.6), circle(0, 0, 84)), around(48, line(ink, 3.4, 'M0 85 V92'))],
  sparks: (ink) => [
    line(ink, 11.5, circle(0, 0, 88.5)),
    around(16, fill(PAPER, star(0, 88.5, 4.6), circle(17.3, 86.8, 1.2))),
  ],
} satisfies Record<string, (ink: string) => Art>;

export type Stamp = { ring: keyof typeof RINGS; ringInk: string; scene: Art };

export function framed({ ring, ringInk, scene }: Stamp): Art {
  const edge = circle(0, 0, SCENE_RADIUS);
  // Covered shapes show through as a hairline along a clipped edge, so paper goes over it.
  return [inside(edge, scene), line(PAPER, 0.8, edge), RINGS[ring](ringInk)];
}

/** The art as if pressed on a disc of paper: edges wobble, the ink thins in patches and misses in specks. */
export function pressed(art: Art, seed: number, paper = PAPER): Art {
  return [
    `<filter id="press" filterUnits="userSpaceOnUse" x="-100" y="-100" width="200" height="200"
        color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="0.22" numOctaves="2" seed="${seed}"/>
      <feDisplacementMap in="SourceGraphic" scale="1.1" xChannelSelector="R" yChannelSelector="G"/>
      <feGaussianBlur stdDeviation="0.16" result="wobbled"/>
      <feTurbulence type="fractalNoise" baseFrequency="0.018" numOctaves="2" seed="${seed}"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0.45 0 0 0 0.73"/>
      <feComposite in="wobbled" operator="in" result="thinned"/>
      <feTurbulence type="fractalNoise" baseFrequency="0.6" numOctaves="2" seed="${seed}"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  8 0 0 0 -1.35"/>
      <feComposite in="thinned" operator="in"/>
    </filter>`,
    fill(paper, circle(0, 0, 99.6)),
    `<g filter="url(#press)">${markup(art)}</g>`,
  ];
}
