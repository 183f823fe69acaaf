import { readFileSync } from 'node:fs';

import { readWindows } from '@/db/transit-windows';
import { openDatabase } from '@/services/database';

import { KAWAGUCHI, MACHIDA, OTA, SETAGAYA } from '../support/geography';
import { arrive, japanTime, newPhone, sessionsOf, settingsOf, START, trophiesOf, visitTo } from '../support/phone';
import { fixesOf, staysOf } from '../support/records';
import { DAY } from '../support/travel';

/** The fixture is what the first release wrote. It is never edited: every later release has to open it. */
function phoneFromVersion1() {
  const phone = newPhone({ time: japanTime('2026-06-02 12:00') });
  phone.storage.connect().execSync(readFileSync(`${__dirname}/fixtures/version-1.sql`, 'utf8'));
  return phone;
}

describe('a database in schema version 1', () => {
  test('opens with its fixes, sessions, window, totals, trophy and settings', () => {
    const phone = phoneFromVersion1();
    expect(fixesOf(phone)).toHaveLength(3);
    expect(staysOf(phone)).toEqual([
      [SETAGAYA.code, DAY + 10],
      [OTA.code, 10, 'transit'],
      [KAWAGUCHI.code, 'open'],
    ]);
    expect(readWindows(openDatabase(phone))).toMatchObject([{ start: japanTime('2026-06-02 09:00') }]);
    expect(visitTo(phone, SETAGAYA)).toMatchObject({ tier: 'overnight', nights: 1 });
    expect(trophiesOf(phone)).toEqual(['first-town']);
    expect(settingsOf(phone)).toMatchObject({ language: 'ja', theme: 'sakura', recordingStartedAt: START });
  });

  test('goes on recording from its open session', async () => {
    const phone = phoneFromVersion1();
    await arrive(phone, MACHIDA);
    expect(staysOf(phone).slice(2)).toEqual([
      [KAWAGUCHI.code, 160],
      [MACHIDA.code, 'open'],
    ]);
  });
});

test('a first launch that fails while creating the tables can be tried again', () => {
  const phone = newPhone();
  phone.storage.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('disk I/O error');
  };
  expect(() => openDatabase(phone)).toThrow('disk I/O error');
  phone.storage.beforeStatement = undefined;
  expect(sessionsOf(phone)).toEqual([]);
});
