import { MPLUS1p_400Regular } from '@expo-google-fonts/m-plus-1p/400Regular';
import { MPLUS1p_700Bold } from '@expo-google-fonts/m-plus-1p/700Bold';
import { shorthands, tokens } from '@tamagui/config/v5';
import { animations } from '@tamagui/config/v5-reanimated';
import { createFont, createTamagui } from 'tamagui';

import { APPEARANCE_OPTIONS, type OptionOf } from '@/lib/appearance/options';

import { paletteOf, type Palette } from './palettes';
import { TYPE_SCALE } from './type-scale';

/** M PLUS 1p has every kanji in the catalogue, and the macrons of its English names. */
export const FONT_FILES = { MPLUS1p_400Regular, MPLUS1p_700Bold };

export const INPUT_FONT = { fontFamily: 'MPLUS1p_400Regular', fontSize: 16 };

const themes = Object.fromEntries(APPEARANCE_OPTIONS.theme.map((theme) => [theme, paletteOf(theme)]));

export const tamaguiConfig = createTamagui({
  animations,
  shorthands,
  tokens,
  // Tamagui expects a light and a dark theme beside any others.
  themes: { ...(themes as Record<OptionOf<'theme'>, Palette>), light: paletteOf('washi'), dark: paletteOf('sumi') },
  // Each weight is a family of its own, since Android cannot pick a weight within a font loaded at run time.
  fonts: {
    regular: createFont({ family: 'MPLUS1p_400Regular', ...TYPE_SCALE }),
    bold: createFont({ family: 'MPLUS1p_700Bold', ...TYPE_SCALE }),
  },
  settings: { defaultFont: 'regular', defaultPosition: 'relative', styleCompat: 'react-native' },
});

type Config = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui's way to type a config
  interface TamaguiCustomConfig extends Config {}
}
