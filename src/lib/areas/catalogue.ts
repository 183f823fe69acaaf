import type { Language } from '@/lib/settings/settings';

import { prefCodeOf, type Area, type Region } from './area';
// Made by `npm run catalogue`.
import table from './catalogue.json';

/** In code order. */
export const PREFECTURES: Area[] = table.prefectures.map(([code, nameJa, nameKana, nameEn, region]) => ({
  code,
  prefCode: code,
  level: 'prefecture',
  region: region as Region,
  nameJa,
  nameKana,
  nameEn,
}));

/** In code order. */
export const MUNICIPALITIES: Area[] = table.municipalities.map(([code, nameJa, nameKana, nameEn]) => {
  const { prefCode, region } = PREFECTURES[Number(prefCodeOf(code)) - 1];
  return { code, prefCode, level: 'municipality', region, nameJa, nameKana, nameEn };
});

const AREAS_BY_CODE = new Map(PREFECTURES.concat(MUNICIPALITIES).map((area) => [area.code, area]));

export function findArea(code: string): Area | undefined {
  return AREAS_BY_CODE.get(code);
}

/** For a code that the app itself stored. Check one from outside with `findArea`. */
export function areaOf(code: string): Area {
  const area = findArea(code);
  if (!area) throw new Error(`No area has the code ${code}.`);
  return area;
}

export function municipalitiesOf(prefCode: string): Area[] {
  return MUNICIPALITIES.filter((area) => area.prefCode === prefCode);
}

export function areaName(area: Area, language: Language): string {
  return language === 'ja' ? area.nameJa : area.nameEn;
}
