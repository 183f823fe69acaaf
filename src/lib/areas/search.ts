import memoize from 'lodash-es/memoize';
import uniq from 'lodash-es/uniq';
import { toHiragana } from 'wanakana';

import type { Area } from './area';
import { areaOf } from './catalogue';
import { plainText, shortRomaji } from './search-text';

/** The readings of 都, 府, 県, 市, 区, 町 and 村. */
const SUFFIX_ROMAJI: Record<string, string> = {
  と: 'to',
  ふ: 'fu',
  けん: 'ken',
  し: 'shi',
  く: 'ku',
  まち: 'machi',
  ちょう: 'cho',
  むら: 'mura',
  そん: 'son',
};
const KANA_SUFFIX = new RegExp(`(${Object.keys(SUFFIX_ROMAJI).join('|')})$`);

/** After a name, as in "Ota City" or "ota ku", these add nothing. */
const SUFFIX_WORDS = [...Object.values(SUFFIX_ROMAJI), 'prefecture', 'city', 'ward', 'town', 'village'];

/** Spellings of one area, each after a space. */
type SearchKeys = {
  /** A word may match any part of these. The readings have no suffix, or "shi" would find every city. */
  anywhere: string;
  /** A word has to match the start of one of these, or 京都 would find all of 東京都. */
  fromStart: string;
};

/** Tells whether every word of the query is in an area's name or its prefecture's, in any script. */
export function areaMatcher(query: string): (area: Area) => boolean {
  const words = plainText(query.normalize('NFKC'))
    .split(/[\s,、]+/)
    .filter((word) => word !== '')
    .filter((word, index) => index === 0 || !SUFFIX_WORDS.includes(word));
  // Through kana, the romaji of a Japanese keyboard works too: "tiba", "sinzyuku".
  const spellingsByWord = words.map((word) => uniq([word, shortRomaji(word), toHiragana(word)]));

  return (area) => spellingsByWord.every((spellings) => hasSpelling(keysOf(area), spellings));
}

function hasSpelling({ anywhere, fromStart }: SearchKeys, spellings: string[]): boolean {
  return spellings.some((spelling) => anywhere.includes(spelling) || fromStart.includes(` ${spelling}`));
}

const namesOf = memoize((area: Area) => {
  const kanaStem = area.nameKana.replace(KANA_SUFFIX, '');
  const english = plainText(area.nameEn);
  const romajiStem = shortRomaji(english);
  return {
    kanji: plainText(area.nameJa),
    kana: area.nameKana,
    romaji: romajiStem + (SUFFIX_ROMAJI[area.nameKana.slice(kanaStem.length)] ?? ''),
    stems: `${kanaStem} ${english} ${romajiStem}`,
  };
});

const keysOf = memoize((area: Area): SearchKeys => {
  const { kanji, kana, romaji, stems } = namesOf(area);
  const prefecture = namesOf(areaOf(area.prefCode));
  return {
    anywhere: ` ${kanji} ${stems}`,
    fromStart: ` ${kana} ${romaji} ${prefecture.kanji}${kanji} ${prefecture.kana}${kana} ${prefecture.romaji}`,
  };
});
