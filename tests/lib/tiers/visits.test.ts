import { municipalitiesOf } from '@/lib/areas/catalogue';
import { summaryOf } from '@/lib/tiers/summary';
import { visitsOf } from '@/lib/tiers/visits';
import { MINUTE_MS } from '@/lib/time/units';

import { OTA, SETAGAYA } from '../../support/geography';
import { japanTime } from '../../support/phone';
import { sessionIn } from '../../support/records';

const spent = (town, minutes, start = '2026-06-01 09:00') => summaryOf(sessionIn(town, start, minutes));

test('under Normal a session with no length counts for its town and prefecture', () => {
  const { municipality, prefecture } = visitsOf([spent(OTA, 0)], 'normal');
  expect([...municipality.keys(), ...prefecture.keys()]).toEqual([OTA.code, '13']);
});

test.each([
  [59.99, false],
  [60, true],
])('under High a town with %d minutes counts: %s', (minutes, counts) => {
  expect(visitsOf([spent(OTA, minutes)], 'high').municipality.has(OTA.code)).toBe(counts);
});

test.each([
  [179.99, false],
  [180, true],
])('under High a prefecture with %d minutes counts: %s', (minutes, counts) => {
  expect(visitsOf([spent(OTA, 90), spent(SETAGAYA, minutes - 90)], 'high').prefecture.has('13')).toBe(counts);
});

test('under High a prefecture can count while none of its towns does', () => {
  const summaries = municipalitiesOf('13')
    .slice(0, 4)
    .map((town) => spent(town, 45));
  const visits = visitsOf(summaries, 'high');
  expect([visits.municipality.size, visits.prefecture.size]).toEqual([0, 1]);
});

test('a prefecture adds up its towns, and takes the highest of their tiers', () => {
  const summaries = [spent(OTA, 110), spent(SETAGAYA, 14, '2026-06-02 09:00')];
  expect(visitsOf(summaries, 'normal').prefecture.get('13')).toEqual({
    areaCode: '13',
    tier: 'stop-by',
    totalMs: 124 * MINUTE_MS,
    visitCount: 2,
    firstVisit: japanTime('2026-06-01 09:00'),
    lastVisit: japanTime('2026-06-02 09:14'),
  });
});
