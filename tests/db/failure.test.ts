import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { failureOf } from '@/db/failure';
import { changes } from '@/services/changes';
import { openDatabase } from '@/services/database';
import { retryUnsavedFixes } from '@/services/recorder';

import { scratchFolder } from '../scripts/boundaries/made-up';
import { KAWAGUCHI, OTA, SETAGAYA } from '../support/geography';
import { newPhone, sessionsOf, stay } from '../support/phone';
import { heldFixes, HOUR } from '../support/travel';

const scratch = scratchFolder();
const file = () => scratch('records.db');
const reportedFailure = () => failureOf(changes.getState().storageError);

/** Its connection is closed, so that all of the database is in the one file. */
async function phoneOnDisk() {
  const phone = newPhone({ file: file() });
  await stay(phone, SETAGAYA, HOUR);
  phone.storage.close();
  return phone;
}

function runElsewhere(sql) {
  const other = new DatabaseSync(file());
  other.exec(sql);
  return other;
}

function overwriteFrom(offset) {
  const whole = readFileSync(file());
  writeFileSync(file(), Buffer.from(whole).fill(0xff, offset));
  return () => writeFileSync(file(), whole);
}

/** Each causes real trouble, and returns how to end it. */
const TROUBLES = [
  {
    name: 'a full database',
    failure: 'full',
    cause(phone) {
      openDatabase(phone).execSync('PRAGMA max_page_count = 1');
      return () => phone.storage.close();
    },
  },
  {
    name: 'a locked database',
    failure: 'locked',
    cause(phone) {
      openDatabase(phone).execSync('PRAGMA busy_timeout = 0');
      const other = runElsewhere('BEGIN IMMEDIATE');
      return () => other.close();
    },
  },
  { name: 'a file that is no database', failure: 'damaged', cause: () => overwriteFrom(0) },
  { name: 'a database with damaged pages', failure: 'damaged', cause: () => overwriteFrom(4096) },
  {
    name: 'a database from a newer release',
    failure: 'newer',
    cause() {
      const whole = readFileSync(file());
      runElsewhere('PRAGMA user_version = 999').close();
      return () => writeFileSync(file(), whole);
    },
  },
];

/** Enough to need new pages. */
const LONG_TRIP = Array.from({ length: 200 }, (_, index) => (index % 2 === 0 ? OTA : KAWAGUCHI));

describe.each(TROUBLES)('$name', ({ failure, cause }) => {
  test(`is reported as ${failure}, and left byte for byte`, async () => {
    const phone = await phoneOnDisk();
    const end = cause(phone);
    const before = readFileSync(file());
    await phone.location.deliver(heldFixes(phone, LONG_TRIP));
    phone.storage.close();
    const after = Buffer.concat([file(), `${file()}-wal`].filter(existsSync).map((name) => readFileSync(name)));
    end();
    expect(reportedFailure()).toBe(failure);
    expect(after.equals(before)).toBe(true);
  });

  test('takes the unsaved fixes once the trouble is over', async () => {
    const phone = await phoneOnDisk();
    const end = cause(phone);
    await phone.location.deliver(heldFixes(phone, LONG_TRIP));
    phone.storage.close();
    end();
    await retryUnsavedFixes(phone);
    expect(sessionsOf(phone)).toHaveLength(1 + LONG_TRIP.length);
  });
});

test('any other error is reported as unknown', () => {
  expect(failureOf(new Error('disk I/O error'))).toBe('unknown');
});
