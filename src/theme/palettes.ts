import type { OptionOf } from '@/lib/appearance/options';

export type Scheme = 'light' | 'dark';

export type Palette = {
  page: string;
  card: string;
  /** A sunken fill: tracks, fields and quiet buttons. */
  well: string;
  line: string;
  text: string;
  muted: string;
  primary: string;
  /** For what is live or newly earned. */
  accent: string;
  danger: string;
  /** Text on primary, accent and danger. */
  onStrong: string;
  caution: string;
  onCaution: string;
};

const SIGNALS = {
  light: { danger: '#B3261E', onStrong: '#FFFFFF', caution: '#FFE2A0', onCaution: '#4D3400' },
  dark: { danger: '#FF8A80', onStrong: '#101218', caution: '#4F3A08', onCaution: '#FFE2A0' },
};

type Row = [
  Scheme,
  page: string,
  card: string,
  well: string,
  line: string,
  text: string,
  muted: string,
  primary: string,
  accent: string,
];

const TABLE: Record<OptionOf<'theme'>, Row> = {
  washi: ['light', '#F6F1E7', '#FFFDF8', '#EDE6D8', '#DDD4C2', '#1E2433', '#5C5F6B', '#1F3A6E', '#B93815'],
  sumi: ['dark', '#14161C', '#1F222B', '#2B2F3A', '#3A3F4C', '#EEEBE3', '#A9ACB6', '#9DB8EC', '#FF8F6B'],
  sakura: ['light', '#FCE4EC', '#FFF8FA', '#F8DAE4', '#EBC2D0', '#3A1F2B', '#74505F', '#A62A5C', '#4F661B'],
  matcha: ['light', '#E3ECCB', '#F9FBEF', '#DAE5BE', '#C3D19E', '#222B14', '#525D3A', '#44631A', '#9A3A4A'],
  ocean: ['light', '#D3ECF5', '#F5FCFF', '#C9E5F0', '#A8CFDF', '#0E2A38', '#3E5D6C', '#075C84', '#A83C0C'],
  maple: ['light', '#F5DCC4', '#FFF7EE', '#F1D6BC', '#E0BB98', '#381A10', '#6C4A3A', '#9A2B12', '#6F5200'],
  snow: ['light', '#F1F4F8', '#FFFFFF', '#E5EAF0', '#D2DAE4', '#171C24', '#535D6B', '#36455A', '#BE1E3C'],
  wisteria: ['light', '#E8E0F7', '#FBF9FF', '#E0D7F2', '#CBBEE6', '#261C3D', '#5A4F75', '#5A3CA6', '#A32868'],
  citrus: ['light', '#FCF0B4', '#FFFDF0', '#F6E8A6', '#E3D07E', '#2D2708', '#625826', '#725400', '#26692E'],
  coral: ['light', '#FFDDD5', '#FFFAF8', '#D4F0EA', '#F0C0B6', '#33201E', '#69504C', '#00665F', '#B12A2F'],
  starry: ['dark', '#0A1233', '#141F4B', '#202D61', '#33417C', '#EEF1FF', '#AEB8E0', '#F5D876', '#8FD8FF'],
  lacquer: ['dark', '#1A0A0A', '#2F1212', '#431C1A', '#5E2B27', '#F8EBDD', '#CFAFA2', '#E4B55A', '#FF927A'],
  forest: ['dark', '#0C1B14', '#162B20', '#213A2D', '#31503F', '#E9F3E8', '#A6BFAE', '#93D69E', '#FFC069'],
  neon: ['dark', '#0D0618', '#1C1030', '#2B1A47', '#452A6E', '#F6EFFF', '#BBA9DA', '#3DF0E0', '#FF74C4'],
};

export function schemeOf(theme: OptionOf<'theme'>): Scheme {
  return TABLE[theme][0];
}

export function paletteOf(theme: OptionOf<'theme'>): Palette {
  const [scheme, page, card, well, line, text, muted, primary, accent] = TABLE[theme];
  return { page, card, well, line, text, muted, primary, accent, ...SIGNALS[scheme] };
}
