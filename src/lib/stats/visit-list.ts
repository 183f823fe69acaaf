import orderBy from 'lodash-es/orderBy';

import { areaOf } from '@/lib/areas/catalogue';
import { areaMatcher } from '@/lib/areas/search';
import type { Language } from '@/lib/settings/settings';
import type { Visit } from '@/lib/tiers/visits';

export const VISIT_SORTS = ['stay', 'newest', 'name'] as const;
export type VisitSort = (typeof VISIT_SORTS)[number];

export function sortVisits(visits: Visit[], sort: VisitSort, language: Language): Visit[] {
  if (sort === 'stay') return orderBy(visits, (visit) => visit.totalMs, 'desc');
  if (sort === 'newest') return orderBy(visits, (visit) => visit.lastVisit, 'desc');
  return orderBy(visits, (visit) => dictionaryKey(visit.areaCode, language));
}

/** As in a dictionary, が files under か, ょ under よ and Ō under O. Intl.Collator would cross into Java for each pair. */
function dictionaryKey(code: string, language: Language): string {
  const { nameKana, nameEn } = areaOf(code);
  return (language === 'ja' ? nameKana : nameEn.toLowerCase())
    .normalize('NFD')
    .replace(/[^a-zぁ-ん]/g, '')
    .replace(/[っゃゅょ]/g, (small) => String.fromCharCode(small.charCodeAt(0) + 1));
}

export function searchVisits(visits: Visit[], query: string): Visit[] {
  const matches = areaMatcher(query);
  return visits.filter((visit) => matches(areaOf(visit.areaCode)));
}
