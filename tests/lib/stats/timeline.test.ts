import { timelineOf } from '@/lib/stats/timeline';
import { summaryOf } from '@/lib/tiers/summary';
import { MINUTE_MS } from '@/lib/time/units';

import { NAHA, OTA } from '../../support/geography';
import { sessionIn } from '../../support/records';

const MONTHS = [sessionIn(OTA, '2026-04-01 09:00', 10), sessionIn(OTA, '2026-05-01 09:00', 20)].map(summaryOf);

function minutesByMonth(openTown, openSince) {
  const soFar = sessionIn(openTown, openSince, 5);
  return timelineOf(OTA.code, MONTHS, { ...soFar, end: null }, soFar.end).map((month) => month.totalMs / MINUTE_MS);
}

test('months come newest first, without a session that is open elsewhere', () => {
  expect(minutesByMonth(NAHA, '2026-05-20 09:00')).toEqual([20, 10]);
});

test('the open session joins the month in which it began', () => {
  expect(minutesByMonth(OTA, '2026-05-31 23:59')).toEqual([25, 10]);
});

test('the open session can begin a new month', () => {
  expect(minutesByMonth(OTA, '2026-06-01 00:00')).toEqual([5, 20, 10]);
});
