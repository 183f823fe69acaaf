import type { Appearance, OptionOf } from '@/lib/appearance/options';
import type { MapPaint } from '@/services/interfaces/map-surface';

import { BASE_MAPS } from './base-maps';
import { dyeOf, type Dye } from './dyes';
import { paletteOf, schemeOf, type Palette, type Scheme } from './palettes';
import { edgeOf, UI_STYLES, type Edge, type UiStyle } from './ui-styles';

/** The four appearance choices, worked out into the values that components draw with. */
export type Look = UiStyle & {
  theme: OptionOf<'theme'>;
  scheme: Scheme;
  statusBar: Scheme;
  palette: Palette;
  edge: Edge;
  dye: Dye;
  mapPaint: MapPaint;
};

const THEME_FOR_SYSTEM = { light: 'washi', dark: 'sumi' } as const;

export function lookOf(appearance: Appearance, systemScheme: Scheme): Look {
  const theme = appearance.theme === 'system' ? THEME_FOR_SYSTEM[systemScheme] : appearance.theme;
  const scheme = schemeOf(theme);
  const palette = paletteOf(theme);
  const uiStyle = UI_STYLES[appearance.uiStyle];
  const dye = dyeOf(appearance.visitColor, scheme);
  const mapPaint = {
    ...BASE_MAPS[appearance.mapStyle][scheme],
    tiers: dye,
    unvisited: dye.unvisited,
    accent: palette.accent,
  };
  const statusBar = scheme === 'dark' ? 'light' : 'dark';
  return { ...uiStyle, theme, scheme, statusBar, palette, edge: edgeOf(uiStyle, palette), dye, mapPaint };
}
