import { DAY_MS } from '@/lib/time/units';
import { changes } from '@/services/changes';
import { savePreference } from '@/services/preferences';
import { resumeRecording, retryUnsavedFixes } from '@/services/recorder';

import { breakStorage } from '../support/failures';
import { KAWAGUCHI, OTA, SETAGAYA } from '../support/geography';
import { arrive, newPhone, START, stay } from '../support/phone';
import { codesOf, countedTowns } from '../support/records';
import { DAY, passThrough, returnWith } from '../support/travel';

describe('the reminder to open the app', () => {
  test('each fix pushes it back to three days later', async () => {
    const phone = newPhone();
    await stay(phone, SETAGAYA, DAY);
    await arrive(phone, OTA);
    expect(phone.notifier.notices.get('reminder').at).toBe(START + 4 * DAY_MS);
  });

  test('each opening of the app pushes it back to three days later', async () => {
    const phone = newPhone();
    await stay(phone, SETAGAYA, 2 * DAY);
    await resumeRecording(phone);
    expect(phone.notifier.notices.get('reminder').at).toBe(START + 5 * DAY_MS);
  });
});

describe('a return to the app', () => {
  test('starts updates anew, with the notice in the chosen language', async () => {
    const phone = newPhone();
    await resumeRecording(phone);
    savePreference(phone, { language: 'ja' });
    await resumeRecording(phone);
    expect(phone.location.starts).toMatchObject([
      { title: expect.stringContaining('Machizome') },
      { title: expect.stringContaining('まちぞめ') },
    ]);
  });

  test('starts nothing while permission is denied', async () => {
    const phone = newPhone();
    expect(await returnWith(phone, { permission: 'denied' })).toBe('denied');
    expect(phone.location.starts).toEqual([]);
  });

  test('reports a phone that refuses to start updates', async () => {
    const phone = newPhone();
    phone.location.startRecording = () => Promise.reject(new Error('Refused'));
    expect(await resumeRecording(phone)).toBe('failed');
  });
});

describe('fixes that could not be saved', () => {
  async function phoneWithUnsavedTrip() {
    const phone = newPhone();
    const mend = breakStorage(phone);
    await passThrough(phone, [SETAGAYA, OTA]);
    mend();
    return phone;
  }

  test('are reported in a notification', async () => {
    const phone = await phoneWithUnsavedTrip();
    expect([...phone.notifier.notices.keys()]).toEqual(['failure']);
  });

  test('are stored with the next batch', async () => {
    const phone = await phoneWithUnsavedTrip();
    await arrive(phone, KAWAGUCHI);
    expect(countedTowns(phone)).toEqual(codesOf(SETAGAYA, OTA, KAWAGUCHI));
    expect(changes.getState().storageError).toBeNull();
  });

  test('outlast a spell without permission', async () => {
    const phone = await phoneWithUnsavedTrip();
    await returnWith(phone, { permission: 'denied' });
    await retryUnsavedFixes(phone);
    await returnWith(phone, { permission: 'always' });
    await arrive(phone, KAWAGUCHI);
    expect(countedTowns(phone)).toEqual(codesOf(SETAGAYA, OTA, KAWAGUCHI));
  });
});
