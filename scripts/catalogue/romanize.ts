import { upperFirst } from 'lodash-es';
import { toRomaji } from 'wanakana';

/** The readings of 都, 府, 県, 市, 区, 町 and 村. */
const SUFFIX = /(と|ふ|けん|し|く|まち|ちょう|むら|そん)$/;

/** Hepburn with macrons, without the suffix: おおたく is Ōta. */
export function romanize(kana: string): string {
  const romaji = toRomaji(kana.replace(SUFFIX, ''));
  return upperFirst(romaji.replace(/o[ou]/g, 'ō').replace(/uu/g, 'ū'));
}
