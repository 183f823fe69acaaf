/** English names that romanizing by rule gets wrong, by code. */
export const ENGLISH_NAMES: Record<string, string> = {
  '01': 'Hokkaido',
  '13': 'Tokyo',
  '26': 'Kyoto',
  '27': 'Osaka',
  '26100': 'Kyoto',
  '27100': 'Osaka',
  '28100': 'Kobe',
};
