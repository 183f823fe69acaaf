import { prefCodeOf } from '@/lib/areas/area';
import type { Difficulty } from '@/lib/settings/settings';
import { MINUTE_MS } from '@/lib/time/units';

import type { AreaSummary } from './summary';
import { isAtLeast, tierOf, type Tier } from './tier';

/** The stay from which an area counts as visited. */
export const COUNTS_FROM_MS: Record<Difficulty, { municipality: number; prefecture: number }> = {
  normal: { municipality: 0, prefecture: 0 },
  high: { municipality: 60 * MINUTE_MS, prefecture: 180 * MINUTE_MS },
};

/** A visited area of either level. */
export type Visit = Pick<AreaSummary, 'areaCode' | 'totalMs' | 'visitCount' | 'firstVisit' | 'lastVisit'> & {
  tier: Tier;
};
type MunicipalityVisit = Visit & { summary: AreaSummary };

/** Visited areas by level and code. An area that is missing is grey. */
export type Visits = { municipality: Map<string, MunicipalityVisit>; prefecture: Map<string, Visit> };

/** Answers "is this area visited, and at which tier?" for every screen, export and trophy. */
export function visitsOf(summaries: AreaSummary[], difficulty: Difficulty): Visits {
  const countsFrom = COUNTS_FROM_MS[difficulty];
  const municipality = new Map<string, MunicipalityVisit>();
  const prefecture = new Map<string, Visit>();

  for (const summary of summaries) {
    // Field by field: this runs for every town on every fix, and a spread is slow without a JIT.
    const { areaCode, totalMs, visitCount, firstVisit, lastVisit } = summary;
    const town = { areaCode, totalMs, visitCount, firstVisit, lastVisit, tier: tierOf(summary), summary };
    if (town.totalMs >= countsFrom.municipality) municipality.set(town.areaCode, town);
    const prefCode = prefCodeOf(areaCode);
    prefecture.set(prefCode, addToPrefecture(prefCode, prefecture.get(prefCode), town));
  }
  for (const visit of prefecture.values()) {
    if (visit.totalMs < countsFrom.prefecture) prefecture.delete(visit.areaCode);
  }
  return { municipality, prefecture };
}

function addToPrefecture(areaCode: string, soFar: Visit | undefined, town: Visit): Visit {
  if (!soFar) return { ...town, areaCode };
  return {
    areaCode,
    totalMs: soFar.totalMs + town.totalMs,
    visitCount: soFar.visitCount + town.visitCount,
    firstVisit: Math.min(soFar.firstVisit, town.firstVisit),
    lastVisit: Math.max(soFar.lastVisit, town.lastVisit),
    tier: isAtLeast(soFar.tier, town.tier) ? soFar.tier : town.tier,
  };
}
