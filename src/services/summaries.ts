import groupBy from 'lodash-es/groupBy';

import type { Database } from '@/db/database';
import { recountDays } from '@/db/day-counts';
import { sessionsBeginning } from '@/db/sessions';
import { readMonthSummaries, replaceMonthSummaries, replaceSummary } from '@/db/summaries';
import { byArea, isClosed, spanOf, type Session, type Span } from '@/lib/recording/session';
import { joinSummaries, summaryOf } from '@/lib/tiers/summary';
import { japanDay, japanMonth, startOfJapanMonth } from '@/lib/time/japan';

/** Brings the caches in line with the sessions, for the towns and dates that a write touched. */
export function refreshSummaries(db: Database, touched: Session[], now: number): void {
  const closed = touched.filter(isClosed);
  if (closed.length === 0) return;
  for (const ofArea of byArea(closed)) refreshArea(db, ofArea[0].areaCode, spanOf(ofArea, now));
  const { start, end } = spanOf(closed, now);
  recountDays(db, japanDay(start), japanDay(end));
}

/** Sessions add up to months and months to the whole, so a home town's ten years cost about as much as its one. */
function refreshArea(db: Database, areaCode: string, span: Span): void {
  const from = startOfJapanMonth(japanMonth(span.start));
  const to = startOfJapanMonth(japanMonth(span.end) + 1) - 1;
  const counted = sessionsBeginning(db, areaCode, from, to)
    .filter(isClosed)
    .filter((session) => !session.transit);
  const byMonth = Object.values(groupBy(counted, (session) => japanMonth(session.start)));
  const touchedMonths = byMonth.map((ofMonth) => ofMonth.map(summaryOf).reduce(joinSummaries));
  replaceMonthSummaries(db, areaCode, from, to, touchedMonths);

  const months = readMonthSummaries(db, areaCode);
  replaceSummary(db, areaCode, months.length > 0 ? months.reduce(joinSummaries) : null);
}
