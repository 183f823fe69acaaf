import { japanDay } from '@/lib/time/japan';
import { HOUR_MS } from '@/lib/time/units';
import { openDatabase } from '@/services/database';
import { addManualVisit, deleteManualVisit, setTransit } from '@/services/edits';
import { readLastWeek } from '@/services/reading';

import { KAWAGUCHI, NAHA, OTA, SETAGAYA } from '../support/geography';
import { arrive, newPhone, sessionsOf, START, stay, visitTo } from '../support/phone';
import { codesOf, sessionIn, staysOf, transitTowns } from '../support/records';
import { DAY, HOUR, passThrough } from '../support/travel';

const manual = (town, start, minutes) => sessionIn(town, start, minutes, { source: 'manual' });

test('a manual visit dyes its town', async () => {
  const phone = newPhone();
  expect(await addManualVisit(phone, manual(NAHA, '1965-08-01 12:00', 3 * HOUR))).toBeNull();
  expect(visitTo(phone, NAHA).tier).toBe('stay');
});

test('a manual visit that overlaps the open session of its town is refused', async () => {
  const phone = newPhone();
  await stay(phone, OTA, 2 * HOUR);
  expect(await addManualVisit(phone, manual(OTA, '2026-06-01 10:00', 30))).toMatchObject({ start: START });
  expect(staysOf(phone)).toEqual([[OTA.code, 'open']]);
});

test('a manual visit may touch a session of its town', async () => {
  const phone = newPhone();
  await stay(phone, OTA, HOUR);
  await addManualVisit(phone, manual(OTA, '2026-06-01 08:00', HOUR));
  expect(visitTo(phone, OTA)).toMatchObject({ visitCount: 2, totalMs: 2 * HOUR_MS });
});

test('deleting its only manual visit turns a town grey', async () => {
  const phone = newPhone();
  await addManualVisit(phone, manual(NAHA, '2026-05-01 12:00', HOUR));
  await deleteManualVisit(phone, sessionsOf(phone)[0].id);
  expect(visitTo(phone, NAHA)).toBeUndefined();
});

test('a recorded session cannot be deleted', async () => {
  const phone = newPhone();
  await passThrough(phone, [SETAGAYA, OTA]);
  await deleteManualVisit(phone, sessionsOf(phone)[0].id);
  expect(sessionsOf(phone)).toHaveLength(2);
});

test('an open session that is marked as transit counts for nothing, and closes as transit', async () => {
  const phone = newPhone();
  await stay(phone, SETAGAYA, HOUR);
  await setTransit(phone, [sessionsOf(phone)[0].id], true);
  expect(visitTo(phone, SETAGAYA)).toBeUndefined();
  await arrive(phone, OTA);
  expect(transitTowns(phone)).toEqual(codesOf(SETAGAYA));
});

test('tidy-up lists the sessions that reach into the last week, in time order', async () => {
  const phone = newPhone();
  await passThrough(phone, [SETAGAYA, OTA, KAWAGUCHI], 5 * DAY);
  const week = readLastWeek(openDatabase(phone), japanDay(phone.time));
  expect(week.map((session) => session.areaCode)).toEqual(codesOf(OTA, KAWAGUCHI));
});
