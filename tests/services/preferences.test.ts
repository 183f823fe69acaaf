import { applyAppearance, switchDifficulty } from '@/services/preferences';

import { OTA, SETAGAYA } from '../support/geography';
import { newPhone, settingsOf, stay, visitTo } from '../support/phone';
import { DAY, passThrough, phoneUnderHigh } from '../support/travel';

test.each([
  [30 * DAY - 1, 'normal'],
  [30 * DAY, 'high'],
])('choosing High %i minutes after the first fix gives %s', async (minutes, difficulty) => {
  const phone = newPhone();
  await stay(phone, SETAGAYA, minutes);
  await switchDifficulty(phone, 'high');
  expect(settingsOf(phone).difficulty).toBe(difficulty);
});

test('a 20-minute town is grey under High and comes back under Normal', async () => {
  const phone = await phoneUnderHigh();
  await passThrough(phone, [OTA, SETAGAYA], 20);
  expect(visitTo(phone, OTA)).toBeUndefined();
  await switchDifficulty(phone, 'normal');
  expect(visitTo(phone, OTA).tier).toBe('stop-by');
});

test('a theme can be applied only once its trophy is earned', async () => {
  const phone = newPhone();
  applyAppearance(phone, { theme: 'sakura' });
  expect(settingsOf(phone).theme).toBe('system');
  await passThrough(phone, [SETAGAYA, OTA]);
  applyAppearance(phone, { theme: 'sakura' });
  expect(settingsOf(phone).theme).toBe('sakura');
});
