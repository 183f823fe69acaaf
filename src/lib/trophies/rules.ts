import { prefCodeOf, type AreaLevel } from '@/lib/areas/area';
import { MUNICIPALITIES, PREFECTURES } from '@/lib/areas/catalogue';
import type { AreaSummary } from '@/lib/tiers/summary';
import type { Visits } from '@/lib/tiers/visits';
import { HOUR_MS } from '@/lib/time/units';

/** A way to say how well one town is known. */
type Measure = 'hours' | 'nights' | 'days' | 'seasons' | 'years';

/** Municipality codes, or `away`: every town but home, which is the one with the longest total stay. */
type TownChoice = string[] | 'away';

export type TrophyRule =
  /** Visit `count` areas. */
  | { type: 'areas'; level: AreaLevel; count: number; among?: string[] }
  /** Visit every town of `count` prefectures. */
  | { type: 'whole-prefectures'; count: number }
  /** Arrive in `count` towns on one day. */
  | { type: 'towns-in-a-day'; count: number }
  /** Reach `amount` in a single town. */
  | { type: 'one-town'; measure: Measure; amount: number; among?: TownChoice }
  /** Reach `amount` in each of `count` towns. */
  | { type: 'many-towns'; measure: Measure; amount: number; count: number; among?: TownChoice }
  /** Spend a night in each of `count` prefectures. */
  | { type: 'prefecture-nights'; count: number };

export type TrophyFacts = {
  /** The visits that count at the trophy's difficulty. */
  visits: Visits;
  /** The most different municipalities arrived in on one day in Japan. */
  mostTownsInADay: number;
};

/** Whole numbers. `have` stops at `need`, where the trophy is earned. */
export type Progress = { have: number; need: number };

const MEASURES: Record<Measure, (town: AreaSummary) => number> = {
  hours: (town) => town.totalMs / HOUR_MS,
  nights: (town) => town.nights,
  days: (town) => town.days,
  seasons: ({ seasonBits: bits }) => (bits & 1) + ((bits >> 1) & 1) + ((bits >> 2) & 1) + ((bits >> 3) & 1),
  years: (town) => town.years,
};

/** The rule that asks for a visit to each of these areas. */
export function visitAll(level: AreaLevel, codes: string[]): TrophyRule {
  return { type: 'areas', level, count: codes.length, among: codes };
}

export function progressOf(rule: TrophyRule, facts: TrophyFacts): Progress {
  const need = rule.type === 'one-town' ? rule.amount : rule.count;
  return { have: Math.min(need, Math.floor(reached(rule, facts))), need };
}

function reached(rule: TrophyRule, { visits, mostTownsInADay }: TrophyFacts): number {
  switch (rule.type) {
    case 'areas': {
      const visited = visits[rule.level];
      return rule.among ? rule.among.filter((code) => visited.has(code)).length : visited.size;
    }
    case 'whole-prefectures':
      return wholePrefectures(visits);
    case 'towns-in-a-day':
      return mostTownsInADay;
    case 'one-town':
      return Math.max(0, ...visitedTowns(visits, rule.among).map(MEASURES[rule.measure]));
    case 'many-towns':
      return countAtLeast(visitedTowns(visits, rule.among).map(MEASURES[rule.measure]), rule.amount);
    case 'prefecture-nights':
      return countPrefectures(visitedTowns(visits).filter((town) => town.nights > 0));
  }
}

function wholePrefectures(visits: Visits): number {
  const missing = MUNICIPALITIES.filter((town) => !visits.municipality.has(town.code));
  return PREFECTURES.length - new Set(missing.map((town) => town.prefCode)).size;
}

function visitedTowns({ municipality }: Visits, among?: TownChoice): AreaSummary[] {
  if (Array.isArray(among)) return among.flatMap((code) => municipality.get(code)?.summary ?? []);
  const towns = [...municipality.values()].map((visit) => visit.summary);
  if (among === 'away') {
    const totals = towns.map((town) => town.totalMs);
    const home = totals.indexOf(Math.max(...totals));
    towns.splice(home, 1);
  }
  return towns;
}

function countAtLeast(values: number[], floor: number): number {
  let count = 0;
  for (let index = 0; index < values.length; index++) if (values[index] >= floor) count++;
  return count;
}

function countPrefectures(towns: AreaSummary[]): number {
  return new Set(towns.map((town) => prefCodeOf(town.areaCode))).size;
}
