import type { ClosedSession } from '@/lib/recording/session';
import { japanDay, japanMonth, japanYear, startOfJapanDay } from '@/lib/time/japan';
import { HOUR_MS } from '@/lib/time/units';

const NIGHT_STARTS_MS = 2 * HOUR_MS;
const NIGHT_ENDS_MS = 5 * HOUR_MS;

/** What the counted sessions of one municipality add up to. A session belongs to the day on which it began. */
export type AreaSummary = {
  areaCode: string;
  totalMs: number;
  longestMs: number;
  visitCount: number;
  /** The start of the first session. */
  firstVisit: number;
  /** The start of the last session. */
  lastArrival: number;
  /** The end of the last session. */
  lastVisit: number;
  /** How many times a session covered the whole of 02:00–05:00. */
  nights: number;
  /** Different days with an arrival. */
  days: number;
  /** Different calendar years with an arrival. */
  years: number;
  /** One bit for each season with an arrival: December–February, March–May, June–August, September–November. */
  seasonBits: number;
};

/** The first day whose 02:00 is not before `start`. */
function firstNightDay(start: number): number {
  return japanDay(start - NIGHT_STARTS_MS - 1) + 1;
}

/** When a session that began at `start` has covered its first night. */
export function firstNightEnd(start: number): number {
  return startOfJapanDay(firstNightDay(start)) + NIGHT_ENDS_MS;
}

export function summaryOf({ areaCode, start, end }: ClosedSession): AreaSummary {
  const season = Math.floor(((japanMonth(start) + 1) % 12) / 3);
  return {
    areaCode,
    totalMs: end - start,
    longestMs: end - start,
    visitCount: 1,
    firstVisit: start,
    lastArrival: start,
    lastVisit: end,
    nights: Math.max(0, japanDay(end - NIGHT_ENDS_MS) - firstNightDay(start) + 1),
    days: 1,
    years: 1,
    seasonBits: 1 << season,
  };
}

/** Adds two stretches of one municipality's history. `later` must begin no sooner than `earlier`'s last arrival. */
export function joinSummaries(earlier: AreaSummary, later: AreaSummary): AreaSummary {
  const sharesDay = japanDay(earlier.lastArrival) === japanDay(later.firstVisit);
  const sharesYear = sharesDay || japanYear(earlier.lastArrival) === japanYear(later.firstVisit);
  return {
    areaCode: earlier.areaCode,
    totalMs: earlier.totalMs + later.totalMs,
    longestMs: Math.max(earlier.longestMs, later.longestMs),
    visitCount: earlier.visitCount + later.visitCount,
    firstVisit: earlier.firstVisit,
    lastArrival: later.lastArrival,
    lastVisit: Math.max(earlier.lastVisit, later.lastVisit),
    nights: earlier.nights + later.nights,
    days: earlier.days + later.days - (sharesDay ? 1 : 0),
    years: earlier.years + later.years - (sharesYear ? 1 : 0),
    seasonBits: earlier.seasonBits | later.seasonBits,
  };
}
