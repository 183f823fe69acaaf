import { formatsFor } from '@/i18n/formats';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';

const [en, ja] = [formatsFor('en'), formatsFor('ja')];

it.each([
  [59_999, '< 1 min', '1分未満'],
  [HOUR_MS, '1 h', '1時間'],
  [200 * MINUTE_MS, '3 h 20 min', '3時間20分'],
  [87_604 * HOUR_MS, '3,650 d 4 h', '3,650日4時間'],
])('words %d ms as %s', (ms, english, japanese) => {
  expect([en.duration(ms), ja.duration(ms)]).toEqual([english, japanese]);
});

it('gives the date in Japan, not in UTC', () => {
  expect(ja.date(Date.parse('2025-12-31T15:30Z'), 'day')).toBe('1月1日(木)');
});

it('names the day on which a session ends, when that is another day', () => {
  const start = Date.parse('2026-06-01T22:00+09:00');

  expect(en.timeSpan(start, start + 9 * HOUR_MS)).toBe('22:00 – Tue, Jun 2 07:00');
});

it('rounds a countdown up, so that it never reads zero', () => {
  expect(en.nextTier({ tier: 'pass-through', next: { tier: 'stop-by', remainingMs: 1 } })).toBe('1 min to stop-by');
});
