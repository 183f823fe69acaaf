import { inFirstVisitOrder, yearRings } from '@/lib/stats/first-visits';
import { joinSummaries, summaryOf } from '@/lib/tiers/summary';
import { visitsOf } from '@/lib/tiers/visits';

import { NAHA, NARITA, OTA } from '../../support/geography';
import { codesOf, sessionIn } from '../../support/records';

const spent = (town, start) => summaryOf(sessionIn(town, start, 60));
const VISITS = visitsOf(
  [
    spent(NAHA, '2026-01-01 00:00'),
    spent(NARITA, '2025-12-31 23:59'),
    joinSummaries(spent(OTA, '2025-03-01 09:00'), spent(OTA, '2026-03-01 09:00')),
  ],
  'normal',
);

test('Replay takes towns in the order of their first visit', () => {
  expect(inFirstVisitOrder(VISITS).map((visit) => visit.areaCode)).toEqual(codesOf(OTA, NARITA, NAHA));
});

test('a town is only in the ring of the year of its first visit', () => {
  expect(yearRings(VISITS)).toMatchObject([
    { year: 2025, visits: [{ areaCode: OTA.code }, { areaCode: NARITA.code }] },
    { year: 2026, visits: [{ areaCode: NAHA.code }] },
  ]);
});
