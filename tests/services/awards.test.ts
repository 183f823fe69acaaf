import { readAwards } from '@/db/awards';
import { changes } from '@/services/changes';
import { openDatabase } from '@/services/database';
import { addManualVisit, deleteManualVisit, setTransit } from '@/services/edits';
import { savePreference, switchDifficulty } from '@/services/preferences';
import { checkRecording } from '@/services/recorder';
import { startTransitMode, stopTransitMode } from '@/services/transit-mode';

import { at, KAWAGUCHI, MACHIDA, OTA, SETAGAYA } from '../support/geography';
import { arrive, newPhone, sessionsOf, START, trophiesOf, wait } from '../support/phone';
import { sessionIn } from '../support/records';
import { DAY, heldFixes, HOUR, passThrough, phoneUnderHigh } from '../support/travel';

const trophyNotices = (phone) => [...phone.notifier.notices.values()].filter((notice) => notice.trophyId);

describe('earning', () => {
  test.each([
    [14.99, []],
    [15, ['first-town']],
  ])('an open session whose fixes span %d minutes earns %j', async (minutes, earned) => {
    const phone = newPhone();
    await passThrough(phone, [at(5), at(6)], minutes);
    expect(trophiesOf(phone)).toEqual(earned);
  });

  test('the open session counts only up to its latest fix', async () => {
    const phone = await phoneUnderHigh();
    await passThrough(phone, [at(5), at(6)], 60 * HOUR);
    await checkRecording(phone);
    expect(trophiesOf(phone)).toEqual([]);
    await arrive(phone, at(7));
    expect(trophiesOf(phone)).toEqual(['settling-in']);
  });

  test('the open session earns nothing until the transit window is over', async () => {
    const phone = newPhone();
    startTransitMode(phone, null);
    await passThrough(phone, [at(5), at(6)], 30);
    expect(trophiesOf(phone)).toEqual([]);
    await stopTransitMode(phone);
    expect(trophiesOf(phone)).toEqual(['first-town']);
  });

  test('a transit session earns nothing until it is restored', async () => {
    const phone = newPhone();
    startTransitMode(phone, 2);
    await passThrough(phone, [OTA, KAWAGUCHI, MACHIDA]);
    expect(trophiesOf(phone)).toEqual(['first-town']);
    await setTransit(phone, [sessionsOf(phone)[1].id], false);
    expect(trophiesOf(phone)).toEqual(['first-town', 'prefectures-2']);
  });

  test('an award keeps its date when the visit that earned it is deleted', async () => {
    const phone = newPhone();
    await addManualVisit(phone, sessionIn(OTA, '2026-05-01 12:00', HOUR, { source: 'manual' }));
    wait(phone, DAY);
    await deleteManualVisit(phone, sessionsOf(phone)[0].id);
    expect(readAwards(openDatabase(phone))).toEqual([
      { trophyId: 'first-town', difficulty: 'normal', earnedAt: START },
    ]);
  });

  test('High trophies wait for the switch to High', async () => {
    const phone = newPhone();
    await passThrough(phone, [SETAGAYA, OTA], 15 * DAY);
    expect(trophiesOf(phone)).toEqual(['first-town']);
    await switchDifficulty(phone, 'high');
    expect(trophiesOf(phone)).toEqual(['first-town', 'settling-in']);
  });
});

describe('telling the user', () => {
  beforeEach(() => changes.setState({ earned: [] }));

  test('in the foreground an award signals a toast and posts no notification', async () => {
    const phone = newPhone();
    phone.inForeground = true;
    await passThrough(phone, [SETAGAYA, OTA]);
    expect(changes.getState().earned).toMatchObject([{ id: 'first-town' }]);
    expect(trophyNotices(phone)).toEqual([]);
  });

  test('in the background several awards make one notification, in the chosen language', async () => {
    const phone = newPhone();
    savePreference(phone, { language: 'ja' });
    await phone.location.deliver(heldFixes(phone, [OTA, KAWAGUCHI, MACHIDA]));
    expect(trophyNotices(phone)).toMatchObject([
      { trophyId: 'prefectures-2', title: expect.stringContaining('トロフィー') },
    ]);
    expect(trophiesOf(phone)).toHaveLength(2);
    expect(changes.getState().earned).toEqual([]);
  });

  test('a notification that cannot be shown costs neither the award nor the batch', async () => {
    const phone = newPhone();
    phone.notifier.post = () => Promise.reject(new Error('Not allowed'));
    await passThrough(phone, [SETAGAYA, OTA]);
    expect(trophiesOf(phone)).toEqual(['first-town']);
    expect(changes.getState().storageError).toBeNull();
  });
});
