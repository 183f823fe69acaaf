import type { OptionOf } from '@/lib/appearance/options';
import type { Tier } from '@/lib/tiers/tier';

import type { Scheme } from './palettes';

export type Dye = Record<Tier | 'unvisited', string>;

const GREY: Record<Scheme, string> = { light: '#D9D6CF', dark: '#33363D' };

/** From pass-through to long stay, each a clear step further from the grey: darker on paper, brighter in the dark. */
const SHADES: Record<OptionOf<'visitColor'>, Record<Scheme, string[]>> = {
  indigo: {
    light: ['#9BBDE3', '#6A99D0', '#4377B8', '#27508F', '#132A5A'],
    dark: ['#34507F', '#456FB0', '#6494D8', '#94BCF0', '#D2E5FF'],
  },
  safflower: {
    light: ['#F0A3B0', '#E4748C', '#CF476D', '#A0214B', '#620E2D'],
    dark: ['#7D364A', '#B04664', '#DE6686', '#F59BB1', '#FFD8E1'],
  },
  pine: {
    light: ['#92C699', '#5EA773', '#358656', '#1A5E3D', '#0A3622'],
    dark: ['#2B5A3E', '#387E53', '#52A56E', '#86CC98', '#C9F0CF'],
  },
  persimmon: {
    light: ['#EDAD72', '#DB833D', '#BA5D20', '#873B14', '#4F200A'],
    dark: ['#73451F', '#A35E22', '#D47E30', '#F3AB62', '#FFDFB8'],
  },
};

export function dyeOf(color: OptionOf<'visitColor'>, scheme: Scheme): Dye {
  const [passThrough, stopBy, stay, overnight, longStay] = SHADES[color][scheme];
  return {
    unvisited: GREY[scheme],
    'pass-through': passThrough,
    'stop-by': stopBy,
    stay,
    overnight,
    'long-stay': longStay,
  };
}
