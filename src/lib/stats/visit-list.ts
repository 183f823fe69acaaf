import memoize from 'lodash-es/memoize';
import sortBy from 'lodash-es/sortBy';

import { areaOf } from '@/lib/areas/catalogue';
import { areaMatcher } from '@/lib/areas/search';
import type { Language } from '@/lib/settings/settings';
import type { Visit } from '@/lib/tiers/visits';

export const VISIT_SORTS = ['stay', 'newest', 'name'] as const;
export type VisitSort = (typeof VISIT_SORTS)[number];

export function sortVisits(visits: Visit[], sort: VisitSort, language: Language): Visit[] {
  if (sort === 'stay') return [...visits].sort((a, b) => b.totalMs - a.totalMs);
  if (sort === 'newest') return [...visits].sort((a, b) => b.lastVisit - a.lastVisit);
  return sortBy(visits, (visit) => dictionaryKey(areaOf(visit.areaCode)[language === 'ja' ? 'nameKana' : 'nameEn']));
}

/** As in a dictionary, が files under か, ょ under よ and Ō under O. Intl.Collator would cross into Java for each pair. */
const dictionaryKey = memoize((name: string): string =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^a-zぁ-ん]/g, '')
    .replace(/[っゃゅょ]/g, (small) => String.fromCharCode(small.charCodeAt(0) + 1)),
);

export function searchVisits(visits: Visit[], query: string): Visit[] {
  const matches = areaMatcher(query);
  return visits.filter((visit) => matches(areaOf(visit.areaCode)));
}
