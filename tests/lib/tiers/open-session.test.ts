import { stayProgress } from '@/lib/tiers/open-session';
import { summaryOf } from '@/lib/tiers/summary';
import { MINUTE_MS } from '@/lib/time/units';

import { OTA } from '../../support/geography';
import { sessionIn } from '../../support/records';

function progressAfter(minutes, { from = '09:00', earlierMinutes = 0, difficulty = 'normal', transit = false } = {}) {
  const summaries = earlierMinutes > 0 ? [summaryOf(sessionIn(OTA, '2026-05-01 09:00', earlierMinutes))] : [];
  const soFar = sessionIn(OTA, `2026-06-01 ${from}`, minutes, { transit });
  return stayProgress(summaries, { ...soFar, end: null }, difficulty, soFar.end);
}

test.each([
  [3, {}, 'pass-through', 12, 'stop-by'],
  [15, {}, 'stop-by', 105, 'stay'],
  [120, {}, 'stay', 360, 'overnight'],
  [480, {}, 'overnight', 64 * 60, 'long-stay'],
  [3, { earlierMinutes: 10 }, 'pass-through', 2, 'stop-by'],
  [0, { earlierMinutes: 400 }, 'stay', 480, 'overnight'],
  [120, { from: '23:00' }, 'stay', 240, 'overnight'],
  [120, { from: '02:01' }, 'stay', 360, 'overnight'],
  [20, { difficulty: 'high' }, null, 40, 'stop-by'],
])('after %i minutes with %o the tier is %s, with %i minutes to %s', (minutes, options, tier, left, nextTier) => {
  expect(progressAfter(minutes, options)).toMatchObject({
    tier,
    next: { tier: nextTier, remainingMs: left * MINUTE_MS },
  });
});

test('a Long stay has no next tier', () => {
  expect(progressAfter(72 * 60)).toMatchObject({ tier: 'long-stay', next: null });
});

test('an open session that is transit shows no progress', () => {
  expect(progressAfter(20, { transit: true })).toBeNull();
});

test('a clock that has gone back shows no negative stay', () => {
  expect(progressAfter(-20)).toMatchObject({ elapsedMs: 0, tier: 'pass-through' });
});
