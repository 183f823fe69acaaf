import { closedAt, type Session } from '@/lib/recording/session';
import type { Difficulty } from '@/lib/settings/settings';

import { firstNightEnd, joinSummaries, summaryOf, type AreaSummary } from './summary';
import { LONG_STAY_MS, OVERNIGHT_MS, STAY_MS, STOP_BY_MS, type Tier } from './tier';
import { COUNTS_FROM_MS, visitsOf } from './visits';

/** The summaries of the closed sessions, with the open one counted up to `time`. */
export function withOpenSession(summaries: AreaSummary[], open: Session | null, time: number): AreaSummary[] {
  if (!open || open.transit) return summaries;
  const soFar = summaryOf(closedAt(open, time));
  const earlier = summaries.find((summary) => summary.areaCode === open.areaCode);
  if (!earlier) return [...summaries, soFar];
  return summaries.map((summary) => (summary === earlier ? joinSummaries(earlier, soFar) : summary));
}

/** The record in progress. */
export type StayProgress = {
  areaCode: string;
  elapsedMs: number;
  /** Null while the town does not count yet under High. */
  tier: Tier | null;
  /** Null at the top tier. */
  next: { tier: Tier; remainingMs: number } | null;
};

export function stayProgress(
  summaries: AreaSummary[],
  open: Session | null,
  difficulty: Difficulty,
  now: number,
): StayProgress | null {
  if (!open || open.transit) return null;
  const earlier = summaries.filter((summary) => summary.areaCode === open.areaCode);
  const tierAt = (time: number): Tier | null =>
    visitsOf(withOpenSession(earlier, open, time), difficulty).municipality.get(open.areaCode)?.tier ?? null;

  const totals = [COUNTS_FROM_MS[difficulty].municipality, STOP_BY_MS, STAY_MS, LONG_STAY_MS];
  const turningPoints = [
    ...totals.map((totalMs) => open.start + totalMs - (earlier[0]?.totalMs ?? 0)),
    open.start + OVERNIGHT_MS,
    firstNightEnd(open.start),
  ];

  const progress = { areaCode: open.areaCode, elapsedMs: Math.max(0, now - open.start), tier: tierAt(now) };
  for (const time of turningPoints.filter((point) => point > now).sort((a, b) => a - b)) {
    const tier = tierAt(time);
    if (tier && tier !== progress.tier) return { ...progress, next: { tier, remainingMs: time - now } };
  }
  return { ...progress, next: null };
}
