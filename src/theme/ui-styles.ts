import type { OptionOf } from '@/lib/appearance/options';

import type { Palette } from './palettes';

export type UiStyle = {
  /** Of cards and sheets. */
  radius: number;
  /** Of buttons, chips and the tab bar. */
  controlRadius: number;
  border: keyof typeof BORDERS;
  shadow: keyof typeof SHADOWS;
  /** Padding inside a card, and the gap between cards. */
  spacing: number;
  /** Of titles and figures. */
  weight: 'regular' | 'bold';
};

export const UI_STYLES: Record<OptionOf<'uiStyle'>, UiStyle> = {
  standard: { radius: 16, controlRadius: 24, border: 'none', shadow: 'soft', spacing: 16, weight: 'bold' },
  mochi: { radius: 32, controlRadius: 40, border: 'puffy', shadow: 'none', spacing: 18, weight: 'bold' },
  tatami: { radius: 0, controlRadius: 0, border: 'band', shadow: 'none', spacing: 16, weight: 'bold' },
  shoji: { radius: 2, controlRadius: 2, border: 'thin', shadow: 'none', spacing: 16, weight: 'regular' },
  woodblock: { radius: 8, controlRadius: 8, border: 'bold', shadow: 'hard', spacing: 16, weight: 'bold' },
  lantern: { radius: 22, controlRadius: 24, border: 'none', shadow: 'glow', spacing: 18, weight: 'bold' },
  timetable: { radius: 4, controlRadius: 4, border: 'faint', shadow: 'none', spacing: 10, weight: 'bold' },
  garden: { radius: 12, controlRadius: 14, border: 'none', shadow: 'none', spacing: 22, weight: 'regular' },
  ticket: { radius: 10, controlRadius: 10, border: 'dashed', shadow: 'none', spacing: 14, weight: 'bold' },
};

const BORDERS = {
  none: { width: 0, color: 'line', style: 'solid' },
  faint: { width: 1, color: 'line', style: 'solid' },
  puffy: { width: 4, color: 'well', style: 'solid' },
  thin: { width: 1, color: 'muted', style: 'solid' },
  band: { width: 3, color: 'primary', style: 'solid' },
  bold: { width: 2, color: 'text', style: 'solid' },
  dashed: { width: 2, color: 'muted', style: 'dashed' },
} as const;

const SHADOWS = {
  none: () => undefined,
  // The hairline keeps an edge on dark themes, where a shadow does not show.
  soft: (palette: Palette) => `0 0 0 1px ${palette.line}80, 0 1px 6px rgba(20, 22, 28, 0.08)`,
  hard: (palette: Palette) => `3px 3px 0 ${palette.text}`,
  glow: (palette: Palette) => `0 0 16px ${palette.accent}66`,
};

export type Edge = { borderWidth: number; borderColor: string; borderStyle: 'solid' | 'dashed'; boxShadow?: string };

/** The border and shadow of anything raised from the page. */
export function edgeOf({ border, shadow }: UiStyle, palette: Palette): Edge {
  const { width, color, style } = BORDERS[border];
  return { borderWidth: width, borderColor: palette[color], borderStyle: style, boxShadow: SHADOWS[shadow](palette) };
}
