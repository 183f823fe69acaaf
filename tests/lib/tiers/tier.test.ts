import { joinSummaries, summaryOf } from '@/lib/tiers/summary';
import { tierOf } from '@/lib/tiers/tier';

import { OTA } from '../../support/geography';
import { sessionIn } from '../../support/records';

/** The tier of one session a day, each starting at 06:00. */
function tierOfDays(minutesByDay) {
  const sessions = minutesByDay.map((minutes, day) => sessionIn(OTA, `2026-06-${10 + day} 06:00`, minutes));
  return tierOf(sessions.map(summaryOf).reduce(joinSummaries));
}

test.each([
  [[0], 'pass-through'],
  [[14.999], 'pass-through'],
  [[10, 5], 'stop-by'],
  [[119.999], 'stop-by'],
  [[60, 60], 'stay'],
  [[479.999], 'stay'],
  [[479, 479], 'stay'],
  [[480], 'overnight'],
  [[1440, 1440, 1439.999], 'overnight'],
  [[1440, 1440, 1440], 'long-stay'],
])('sessions of %j minutes are %s', (minutesByDay, tier) => {
  expect(tierOfDays(minutesByDay)).toBe(tier);
});

test('72 hours of day trips are a Long stay without ever being Overnight', () => {
  expect(tierOfDays(Array(12).fill(360))).toBe('long-stay');
});

test.each([
  ['02:00:00', 180, 'overnight'],
  ['02:00:01', 240, 'stay'],
  ['01:00:00', 239.99, 'stay'],
  ['23:00:00', 360, 'overnight'],
])('a session from %s in Japan that lasts %d minutes is %s', (time, minutes, tier) => {
  expect(tierOf(summaryOf(sessionIn(OTA, `2026-06-01 ${time}`, minutes)))).toBe(tier);
});

test('two sessions that cover the night only together are no Overnight', () => {
  const halves = [sessionIn(OTA, '2026-06-01 01:00', 150), sessionIn(OTA, '2026-06-01 03:30', 150)];
  expect(tierOf(halves.map(summaryOf).reduce(joinSummaries))).toBe('stay');
});
