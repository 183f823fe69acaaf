import groupBy from 'lodash-es/groupBy';

import type { Visit, Visits } from '@/lib/tiers/visits';
import { japanYear } from '@/lib/time/japan';

export function inFirstVisitOrder(visits: Visits): Visit[] {
  return [...visits.municipality.values()].sort((a, b) => a.firstVisit - b.firstVisit);
}

export type YearRing = { year: number; visits: Visit[] };

/** The years that saw a first visit, oldest first. */
export function yearRings(visits: Visits): YearRing[] {
  const byYear = groupBy(inFirstVisitOrder(visits), (visit) => japanYear(visit.firstVisit));
  return Object.entries(byYear).map(([year, ofYear]) => ({ year: Number(year), visits: ofYear }));
}
