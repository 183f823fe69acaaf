import { daysUntilHigh, daysUntilTool } from '@/lib/settings/unlocks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { deleteAll } from '@/services/delete-all';
import { checkRecording } from '@/services/recorder';
import { startTransitMode, stopTransitMode } from '@/services/transit-mode';

import { at, KAWAGUCHI, MACHIDA, NAHA, OTA, SETAGAYA } from '../../support/geography';
import {
  arrive,
  fixAt,
  japanTime,
  newPhone,
  sessionsOf,
  settingsOf,
  START,
  stay,
  visitTo,
  wait,
} from '../../support/phone';
import { codesOf, countedTowns, staysOf, transitTowns } from '../../support/records';
import { DAY, heldFixes, HOUR, passThrough, phoneUnderHigh, YEAR } from '../../support/travel';

async function commute(phone, days) {
  for (let day = 0; day < days; day++) await passThrough(phone, [OTA, SETAGAYA], 12 * HOUR);
}

describe('a clock that was ahead and is put right', () => {
  test('stays made under it keep their length', async () => {
    const phone = newPhone();
    wait(phone, YEAR);
    await passThrough(phone, [SETAGAYA, OTA], 30);
    wait(phone, -YEAR);
    await checkRecording(phone);
    expect(visitTo(phone, SETAGAYA).totalMs).toBe(30 * MINUTE_MS);
    expect(visitTo(phone, OTA).lastVisit).toBeLessThanOrEqual(phone.time);
  });

  test('the first town afterwards does not look flown into', async () => {
    const phone = newPhone();
    wait(phone, YEAR);
    await arrive(phone, SETAGAYA);
    wait(phone, HOUR - YEAR);
    await passThrough(phone, [OTA, NAHA], 3 * HOUR);
    expect(transitTowns(phone)).toEqual([]);
  });

  test('High opens after thirty real days', async () => {
    const phone = newPhone();
    wait(phone, YEAR);
    await arrive(phone, SETAGAYA);
    wait(phone, -YEAR);
    await stay(phone, SETAGAYA, 30 * DAY);
    expect(daysUntilHigh(settingsOf(phone), phone.time)).toBe(0);
  });

  test('days under High count, although High was chosen under it', async () => {
    const phone = await phoneUnderHigh();
    wait(phone, -29 * DAY);
    await checkRecording(phone);
    wait(phone, 7 * DAY);
    expect(daysUntilTool('next-move', settingsOf(phone), phone.time)).toBe(0);
  });

  test('a delete-all made under it blocks no fix', async () => {
    const phone = newPhone();
    wait(phone, YEAR);
    await deleteAll(phone);
    wait(phone, -YEAR);
    await arrive(phone, SETAGAYA);
    expect(countedTowns(phone)).toEqual(codesOf(SETAGAYA));
  });

  test('a transit window that was stopped under it stays stopped', async () => {
    const phone = newPhone();
    startTransitMode(phone, null);
    wait(phone, HOUR + YEAR);
    await stopTransitMode(phone);
    wait(phone, -YEAR);
    await passThrough(phone, [SETAGAYA, OTA, KAWAGUCHI]);
    expect(countedTowns(phone)).toEqual(codesOf(SETAGAYA, OTA, KAWAGUCHI));
  });

  test('a fix stamped under it does not overtake the newer fixes of its batch', async () => {
    const phone = newPhone();
    const fixes = heldFixes(phone, [OTA, KAWAGUCHI]);
    await phone.location.deliver([fixAt(SETAGAYA, START + 365 * DAY_MS), ...fixes]);
    expect(staysOf(phone)).toEqual([
      [OTA.code, 10],
      [KAWAGUCHI.code, 'open'],
    ]);
  });
});

describe('a clock that is behind', () => {
  test.each([
    [40, '2025-06-01 09:00'],
    [3, '2000-01-01 09:00'],
  ])('%i days of history keep their dates when it says %s', async (days, wrongTime) => {
    const phone = newPhone();
    await commute(phone, days);
    const closed = sessionsOf(phone).slice(0, -1);
    phone.time = japanTime(wrongTime);
    await arrive(phone, KAWAGUCHI);
    expect(sessionsOf(phone)).toEqual(expect.arrayContaining(closed));
  });

  test('a night is recorded in full under it', async () => {
    const phone = newPhone();
    await commute(phone, 10);
    wait(phone, HOUR - 7 * DAY);
    await passThrough(phone, [KAWAGUCHI, MACHIDA], 20 * HOUR);
    expect(visitTo(phone, KAWAGUCHI).totalMs).toBe(20 * HOUR_MS);
  });

  test('no stay spans the jump when it is put right', async () => {
    const phone = newPhone();
    await commute(phone, 40);
    wait(phone, -YEAR);
    await passThrough(phone, [at(25), at(26)], 20);
    wait(phone, YEAR);
    await arrive(phone, MACHIDA);
    expect(visitTo(phone, KAWAGUCHI).totalMs).toBe(20 * MINUTE_MS);
  });

  test('a batch in satellite time keeps every town and stay, and ends now', async () => {
    const phone = newPhone();
    const fixes = heldFixes(phone, [SETAGAYA, OTA, KAWAGUCHI]);
    wait(phone, -25);
    await phone.location.deliver(fixes);
    expect(staysOf(phone)).toEqual([
      [SETAGAYA.code, 10],
      [OTA.code, 10],
      [KAWAGUCHI.code, 'open'],
    ]);
    expect(sessionsOf(phone)[2].start).toBe(phone.time);
  });
});
