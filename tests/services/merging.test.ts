import { insertSessions } from '@/db/sessions';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { openDatabase } from '@/services/database';
import { mergeFile } from '@/services/importing';
import { mergeAfterUpdate } from '@/services/launch';
import { refreshSummaries } from '@/services/summaries';
import { writeRecords } from '@/services/write';

import { NAHA, OTA } from '../support/geography';
import { newPhone, sessionsOf, visitTo } from '../support/phone';
import { sessionIn, staysOf } from '../support/records';
import { HOUR } from '../support/travel';

const morning = (changes) => sessionIn(OTA, '2026-05-01 09:00', HOUR, changes);
const overlapping = (changes) => sessionIn(OTA, '2026-05-01 09:30', HOUR, changes);

describe('on import', () => {
  async function imported(...sessions) {
    const phone = newPhone();
    await mergeFile(phone, { sessions });
    return phone;
  }

  test('overlapping sessions of one town become their union', async () => {
    expect(staysOf(await imported(morning(), overlapping()))).toEqual([[OTA.code, 90]]);
  });

  test.each([HOUR, 0])('two identical sessions of %i minutes count once', async (minutes) => {
    const session = sessionIn(OTA, '2026-05-01 09:00', minutes);
    expect(visitTo(await imported(session, session), OTA)).toMatchObject({
      visitCount: 1,
      totalMs: minutes * MINUTE_MS,
    });
  });

  test('sessions that only touch stay two', async () => {
    expect(sessionsOf(await imported(morning(), sessionIn(OTA, '2026-05-01 10:00', HOUR)))).toHaveLength(2);
  });

  test('sessions of different towns stay two', async () => {
    expect(sessionsOf(await imported(morning(), overlapping({ areaCode: NAHA.code })))).toHaveLength(2);
  });

  test('the union is transit and manual when both were', async () => {
    const flags = { transit: true, source: 'manual' };
    expect(sessionsOf(await imported(morning(flags), overlapping(flags)))).toMatchObject([flags]);
  });

  test('the union is neither transit nor manual when only one was', async () => {
    const phone = await imported(morning({ transit: true }), overlapping({ source: 'manual' }));
    expect(sessionsOf(phone)).toMatchObject([{ transit: false, source: 'auto' }]);
  });

  test.each([true, false])('a stored transit flag of %s wins', async (transit) => {
    const phone = await imported(morning({ transit }));
    await mergeFile(phone, { sessions: [overlapping({ transit: !transit })] });
    expect(sessionsOf(phone)).toMatchObject([{ transit }]);
  });

  test('a session that bridges two stored ones joins all three', async () => {
    const phone = await imported(morning(), sessionIn(OTA, '2026-05-01 10:15', 45));
    await mergeFile(phone, { sessions: [overlapping()] });
    expect(visitTo(phone, OTA)).toMatchObject({ visitCount: 1, totalMs: 2 * HOUR_MS });
  });
});

test('any write merges the sessions that it leaves overlapping', async () => {
  const phone = newPhone();
  const sessions = [morning(), overlapping()];
  await writeRecords(phone, (db) => {
    insertSessions(db, sessions);
    return sessions;
  });
  expect(staysOf(phone)).toEqual([[OTA.code, 90]]);
});

describe('at launch', () => {
  async function phoneWithDuplicates() {
    const phone = newPhone();
    await mergeAfterUpdate(phone);
    insertSessions(openDatabase(phone), [morning(), morning()]);
    refreshSummaries(openDatabase(phone), [morning()], phone.time);
    return phone;
  }

  test('after an update, two identical sessions become one and the total halves', async () => {
    const phone = await phoneWithDuplicates();
    phone.appVersion = 'next';
    await mergeAfterUpdate(phone);
    expect(visitTo(phone, OTA)).toMatchObject({ visitCount: 1, totalMs: HOUR_MS });
  });

  test('with no update, history is not searched again', async () => {
    const phone = await phoneWithDuplicates();
    await mergeAfterUpdate(phone);
    expect(visitTo(phone, OTA)).toMatchObject({ visitCount: 2, totalMs: 2 * HOUR_MS });
  });
});
