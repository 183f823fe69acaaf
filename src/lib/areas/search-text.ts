import { toHiragana } from 'wanakana';

/** Letters that people write in place of one another, and the one that each is compared as. */
const PLAIN_LETTERS: Record<string, string> = {
  ō: 'o',
  ô: 'o',
  ū: 'u',
  û: 'u',
  ヶ: 'け',
  ヵ: 'け',
  龍: '竜',
  條: '条',
  檜: '桧',
  檮: '梼',
  鰺: '鯵',
  竈: '釜',
  竃: '釜',
  舘: '館',
  嶋: '島',
  惠: '恵',
  曾: '曽',
  驒: '騨',
  '-': '',
  "'": '',
  '’': '',
};
const VARIANT_LETTER = new RegExp(Object.keys(PLAIN_LETTERS).join('|'), 'g');
const KATAKANA = /[ァ-ヴ]+/g;

/** In lower case and hiragana, with no macrons, hyphens, apostrophes or old forms of kanji. */
export function plainText(text: string): string {
  return text
    .toLowerCase()
    .replace(VARIANT_LETTER, (letter) => PLAIN_LETTERS[letter])
    .replace(KATAKANA, (letters) => toHiragana(letters));
}

/** Evens out plain romaji: "oota", "outa" and "ohta" become "ota", and "tamba" becomes "tanba". */
export function shortRomaji(text: string): string {
  return text
    .replace(/oh(?![aiueo])/g, 'o')
    .replace(/o[ou]+/g, 'o')
    .replace(/uu+/g, 'u')
    .replace(/m(?=[bmp])/g, 'n');
}
