import { colord } from 'colord';

export const PAPER = '#FBF7EE';

export const INDIGO = '#1F3A6E';
export const RED = '#C8401E';
export const PINE = '#275E45';
export const PLUM = '#68305F';
export const OCHRE = '#D9951F';
export const TEAL = '#17718A';
export const BARK = '#553526';
export const ROSE = '#D65A7C';

const WHITE = 250;

/** The same ink laid on thinly. It is opaque, so that it hides what lies behind. */
export function pale(ink: string, strength = 0.25): string {
  const { r, g, b } = colord(ink).toRgb();
  const thin = (channel: number): number => WHITE + (channel - WHITE) * strength;
  // A plain mix with white turns the dark inks grey.
  return colord({ r: thin(r), g: thin(g), b: thin(b) })
    .saturate(0.1)
    .toHex();
}
