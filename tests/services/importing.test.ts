import { activeWindow } from '@/db/transit-windows';
import { timeUnderHighMs } from '@/lib/settings/unlocks';
import { DAY_MS, HOUR_MS } from '@/lib/time/units';
import { openDatabase } from '@/services/database';
import { setTransit } from '@/services/edits';
import { pickFile } from '@/services/importing';
import { applyAppearance, switchDifficulty } from '@/services/preferences';
import { startTransitMode } from '@/services/transit-mode';

import { KAWAGUCHI, MACHIDA, OTA, SETAGAYA } from '../support/geography';
import { newPhone, sessionsOf, settingsOf, START, stay, wait } from '../support/phone';
import { allVisits, codesOf, exported, importText, staysOf, tablesOf, transitTowns } from '../support/records';
import { DAY, HOUR, passThrough } from '../support/travel';

async function travelledPhone() {
  const phone = newPhone();
  startTransitMode(phone, 1);
  await passThrough(phone, [SETAGAYA, OTA, KAWAGUCHI], 25);
  await stay(phone, MACHIDA, 30 * DAY);
  await switchDifficulty(phone, 'high');
  applyAppearance(phone, { theme: 'sakura' });
  await stay(phone, SETAGAYA, 8 * DAY);
  return phone;
}

async function restoredFrom(oldPhone) {
  const phone = newPhone({ time: oldPhone.time });
  await importText(phone, 'backup', await exported(oldPhone, 'backup'));
  return phone;
}

describe('a backup restored into an empty app', () => {
  test('gives the same visits and trophies', async () => {
    const oldPhone = await travelledPhone();
    const phone = await restoredFrom(oldPhone);
    expect(allVisits(phone)).toEqual(allVisits(oldPhone));
    expect(tablesOf(phone).awards).toEqual(tablesOf(oldPhone).awards);
  });

  test('gives the same choices and unlock clocks', async () => {
    const phone = await restoredFrom(await travelledPhone());
    expect(settingsOf(phone)).toMatchObject({ difficulty: 'high', theme: 'sakura', recordingStartedAt: START });
    expect(timeUnderHighMs(settingsOf(phone), phone.time)).toBe(8 * DAY_MS);
  });

  test('brings no open session and no running window', async () => {
    const oldPhone = newPhone();
    startTransitMode(oldPhone, null);
    await stay(oldPhone, OTA, 30);
    const phone = await restoredFrom(oldPhone);
    expect(staysOf(phone)).toEqual([[OTA.code, 30]]);
    expect(activeWindow(openDatabase(phone), phone.time)).toBeNull();
  });

  test('changes nothing when it is restored again', async () => {
    const oldPhone = await travelledPhone();
    const phone = await restoredFrom(oldPhone);
    const before = tablesOf(phone);
    wait(phone, DAY);
    await importText(phone, 'backup', await exported(oldPhone, 'backup'));
    expect(tablesOf(phone)).toEqual(before);
  });
});

describe('a backup restored into an app in use', () => {
  test('keeps the earlier start and award dates', async () => {
    const oldPhone = await travelledPhone();
    const phone = newPhone({ time: oldPhone.time });
    await passThrough(phone, [OTA, SETAGAYA]);
    await importText(phone, 'backup', await exported(oldPhone, 'backup'));
    expect(settingsOf(phone).recordingStartedAt).toBe(START);
    expect(tablesOf(phone).awards).toEqual(tablesOf(oldPhone).awards);
  });

  test('keeps the larger count of days under High', async () => {
    const phone = await travelledPhone();
    const backup = await exported(phone, 'backup');
    wait(phone, 2 * DAY);
    await importText(phone, 'backup', backup);
    expect(timeUnderHighMs(settingsOf(phone), phone.time)).toBe(10 * DAY_MS);
  });

  test.each([-30, 2])('leaves the open session open, when it was made %i minutes from now', async (minutes) => {
    const oldPhone = newPhone();
    await stay(oldPhone, SETAGAYA, 2 * HOUR + minutes);
    const phone = newPhone({ time: START + HOUR_MS });
    await stay(phone, SETAGAYA, HOUR);
    await importText(phone, 'backup', await exported(oldPhone, 'backup'));
    expect(sessionsOf(phone)).toMatchObject([{ start: START, end: null }]);
  });
});

test.each(['backup', 'csv'])('an older %s file undoes no tidy-up', async (kind) => {
  const phone = await travelledPhone();
  const file = await exported(phone, kind);
  const [, ota, kawaguchi] = sessionsOf(phone);
  await setTransit(phone, [ota.id], false);
  await setTransit(phone, [kawaguchi.id], true);
  await importText(phone, kind, file);
  expect(transitTowns(phone)).toEqual(codesOf(KAWAGUCHI));
});

test.each([0.5, 90.5])('a CSV exported %d minutes into a stay changes nothing when it is imported', async (minutes) => {
  const phone = await travelledPhone();
  await stay(phone, OTA, minutes);
  const before = tablesOf(phone);
  await importText(phone, 'csv', await exported(phone, 'csv'));
  expect(tablesOf(phone)).toEqual(before);
});

test('a cancelled picker gives no file', async () => {
  expect(await pickFile(newPhone(), 'csv')).toBeNull();
});

test('a file over the size limit is refused', async () => {
  const phone = newPhone();
  phone.files.offer('', 2_000_000_000);
  await expect(pickFile(phone, 'backup')).rejects.toMatchObject({ problem: { kind: 'too-large' } });
});
