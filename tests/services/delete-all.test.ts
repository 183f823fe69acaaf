import { readFileSync } from 'node:fs';

import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { deleteAll } from '@/services/delete-all';
import { exportAndShare } from '@/services/exporting';
import { applyAppearance, savePreference, switchDifficulty } from '@/services/preferences';
import { startTransitMode } from '@/services/transit-mode';

import { scratchFolder } from '../scripts/boundaries/made-up';
import { KAWAGUCHI, OTA, SETAGAYA } from '../support/geography';
import { arrive, newPhone, sessionsOf, settingsOf, START, stay, wait } from '../support/phone';
import { fixesOf, tablesOf } from '../support/records';
import { DAY, passThrough, returnWith } from '../support/travel';

const scratch = scratchFolder();

async function usedPhone(file) {
  const phone = newPhone({ file });
  await stay(phone, SETAGAYA, 30 * DAY);
  startTransitMode(phone, null);
  await passThrough(phone, [OTA, KAWAGUCHI]);
  await switchDifficulty(phone, 'high');
  return phone;
}

test('no table of records has a row left', async () => {
  const phone = await usedPhone();
  await deleteAll(phone);
  const { documents, ...records } = tablesOf(phone);
  expect(Object.values(records).flat()).toEqual([]);
});

test('difficulty, both clocks and locked options are reset, while language and free options stay', async () => {
  const phone = await usedPhone();
  applyAppearance(phone, { theme: 'sumi', uiStyle: 'tatami' });
  savePreference(phone, { language: 'ja', onboarded: true });
  await deleteAll(phone);
  expect(settingsOf(phone)).toEqual({ ...DEFAULT_SETTINGS, theme: 'sumi', language: 'ja', onboarded: true });
});

test('exported files, the tile cache and shown notifications go too', async () => {
  const phone = await usedPhone();
  phone.eraseMapTiles = jest.fn();
  await exportAndShare(phone, 'csv', () => {});
  await deleteAll(phone);
  expect(phone.files.cache.size).toBe(0);
  expect(phone.eraseMapTiles).toHaveBeenCalled();
  expect([...phone.notifier.notices.keys()]).toEqual(['reminder']);
});

test('recording goes on from the next fix, even at the same spot', async () => {
  const phone = await usedPhone();
  await deleteAll(phone);
  wait(phone, 1);
  await arrive(phone, KAWAGUCHI);
  expect(sessionsOf(phone)).toMatchObject([{ areaCode: KAWAGUCHI.code, start: phone.time }]);
  expect(settingsOf(phone).recordingStartedAt).toBe(phone.time);
});

test('denied permission still blocks fixes afterwards', async () => {
  const phone = await usedPhone();
  await returnWith(phone, { permission: 'denied' });
  await deleteAll(phone);
  await passThrough(phone, [SETAGAYA, OTA]);
  expect(fixesOf(phone)).toEqual([]);
});

test('no code, coordinate, time or trophy can be found in the bytes of the database, its log or its index', async () => {
  const latitude = Buffer.alloc(8);
  latitude.writeDoubleBE(SETAGAYA.lat);
  const time = Buffer.alloc(6);
  time.writeIntBE(START, 0, 6);
  const traces = [SETAGAYA.code, KAWAGUCHI.code, latitude, String(KAWAGUCHI.lat), time, String(START), 'first-town'];
  const tracesOnDisk = () => {
    const bytes = Buffer.concat(['', '-wal', '-shm'].map((ending) => readFileSync(scratch(`records.db${ending}`))));
    return traces.filter((trace) => bytes.includes(trace));
  };
  const phone = await usedPhone(scratch('records.db'));
  expect(tracesOnDisk()).toEqual(traces);

  await deleteAll(phone);
  expect(tracesOnDisk()).toEqual([]);
});
