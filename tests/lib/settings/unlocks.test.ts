import { NEW_UNLOCK_CLOCKS } from '@/lib/settings/settings';
import { clocksUnder, daysUntilHigh, daysUntilTool, timeUnderHighMs } from '@/lib/settings/unlocks';
import { DAY_MS } from '@/lib/time/units';

import { START } from '../../support/phone';

const day = (number) => START + number * DAY_MS;
const RECORDING = { ...NEW_UNLOCK_CLOCKS, recordingStartedAt: day(0) };

test('High is thirty days away until recording begins', () => {
  expect(daysUntilHigh(NEW_UNLOCK_CLOCKS, day(100))).toBe(30);
});

test.each([
  [-5, 30],
  [10, 20],
  [29.999, 1],
  [30, 0],
  [35, 0],
])('%d days into recording, High is %i days away', (days, left) => {
  expect(daysUntilHigh(RECORDING, day(days))).toBe(left);
});

test('Place history opens with High', () => {
  expect(daysUntilTool('history', clocksUnder('high', RECORDING, day(30)), day(30))).toBe(0);
});

test.each([
  ['next-move', 7],
  ['replay', 14],
  ['rings', 30],
])('%s opens after %i days under High', (tool, days) => {
  const clocks = clocksUnder('high', RECORDING, day(30));
  expect(daysUntilTool(tool, clocks, day(30 + days) - 1)).toBe(1);
  expect(daysUntilTool(tool, clocks, day(30 + days))).toBe(0);
});

test('time under High adds up across switches', () => {
  const firstSpell = clocksUnder('high', RECORDING, day(30));
  const paused = clocksUnder('normal', firstSpell, day(33.5));
  const secondSpell = clocksUnder('high', paused, day(50));
  expect(timeUnderHighMs(secondSpell, day(53.5))).toBe(7 * DAY_MS);
});

test('choosing High again does not restart its clock', () => {
  const clocks = clocksUnder('high', RECORDING, day(30));
  expect(clocksUnder('high', clocks, day(35))).toEqual(clocks);
});
