/** Japanese names that the post office writes differently from the town, by code. */
export const JAPANESE_NAMES: Record<string, string> = {
  '40344': '須恵町',
};

/** English names that romanizing by rule gets wrong, by code. */
export const ENGLISH_NAMES: Record<string, string> = {
  // English spells these without macrons.
  '01': 'Hokkaido',
  '13': 'Tokyo',
  '26': 'Kyoto',
  '27': 'Osaka',
  '26100': 'Kyoto',
  '27100': 'Osaka',
  '28100': 'Kobe',

  // The two vowels belong to different words, so they are not one long vowel.
  '01560': 'Takinoue',
  '01571': 'Toyoura',
  '01642': 'Hiroo',
  '09209': 'Mooka',
  '12218': 'Katsuura',
  '20303': 'Koumi',
  '20416': 'Toyooka',
  '20561': 'Yamanouchi',
  '21382': 'Wanouchi',
  '28209': 'Toyooka',
  '30421': 'Nachikatsuura',
  '31371': 'Kotoura',
  '33212': 'Setouchi',
  '35216': "San'yō-Onoda",
  '36301': 'Katsuura',
  '42208': 'Matsuura',
  '44212': 'Bungo-Ōno',
  '46213': 'Nishinoomote',
  '46217': 'Soo',
  '46525': 'Setouchi',

  // The cities' own spellings.
  '19208': 'Minami-Alps',
  '27220': 'Minoh',
};
