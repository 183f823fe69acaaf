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
  test('keeps its fixes', () => {
    expect(fixesOf(phoneFromVersion1())).toHaveLength(3);
  });

  test('keeps its sessions', () => {
    expect(staysOf(phoneFromVersion1())).toEqual([
      [SETAGAYA.code, DAY + 10],
      [OTA.code, 10, 'transit'],
      [KAWAGUCHI.code, 'open'],
    ]);
  });

  test('keeps its transit window', () => {
    expect(readWindows(openDatabase(phoneFromVersion1()))).toMatchObject([{ start: japanTime('2026-06-02 09:00') }]);
  });

  test('keeps its totals', () => {
    expect(visitTo(phoneFromVersion1(), SETAGAYA)).toMatchObject({ tier: 'overnight', summary: { nights: 1 } });
  });

  test('keeps its trophy', () => {
    expect(trophiesOf(phoneFromVersion1())).toEqual(['first-town']);
  });

  test('keeps its settings', () => {
    expect(settingsOf(phoneFromVersion1())).toMatchObject({
      language: 'ja',
      theme: 'sakura',
      recordingStartedAt: START,
    });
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
