import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { colourOf, launch, moveTo, openApp, tap } from '../support/app';
import { KAWAGUCHI, MACHIDA } from '../support/geography';
import { newPhone } from '../support/phone';
import { afterDayTrip } from '../support/travellers';

function failWrites(phone, message) {
  phone.storage.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error(message);
  };
}

describe('a damaged database', () => {
  const GARBAGE = 'not a database '.repeat(100);
  let file;

  beforeEach(async () => {
    file = path.join(mkdtempSync(path.join(tmpdir(), 'machizome-')), 'records.db');
    writeFileSync(file, GARBAGE);
    await launch(newPhone({ file }));
  });
  afterEach(() => rmSync(path.dirname(file), { recursive: true }));

  it('gets a screen that says so', () => {
    expect(screen.getByText('Your records cannot be read')).toBeOnTheScreen();
  });

  it('is left as it is until the user confirms', async () => {
    await tap('Try again');
    await tap('Start over');

    expect(readFileSync(file, 'utf8')).toBe(GARBAGE);
  });

  it('gives way to a fresh install on the user’s word', async () => {
    await tap('Start over');
    await tap('Erase and start over');

    expect(screen.getByText('Dye Japan, town by town')).toBeOnTheScreen();
  });
});

it('asks for an update, and offers no erasing, when the database is from a newer version', async () => {
  const phone = newPhone();
  phone.storage.connect().execSync('PRAGMA user_version = 99');

  await launch(phone);

  expect(screen.getByText('These records need a newer Machizome')).toBeOnTheScreen();
  expect(screen.queryByText('Start over')).toBeNull();
});

it('says so when the database is locked', async () => {
  const phone = await afterDayTrip();
  failWrites(phone, 'database is locked');

  await launch(phone);

  expect(screen.getByText('Your records are busy')).toBeOnTheScreen();
});

describe('a full disk', () => {
  async function openThenFill(url = '/') {
    const phone = await afterDayTrip();
    await openApp(phone, url);
    failWrites(phone, 'database or disk is full');
    return phone;
  }

  it('stores the fix that it refused once there is room', async () => {
    const phone = await openThenFill();
    await moveTo(phone, MACHIDA);

    phone.storage.beforeStatement = undefined;
    await tap('Try again');

    expect(colourOf(MACHIDA)).toBe('pass-through');
  });

  it('still lets the user see their records', async () => {
    await moveTo(await openThenFill(), MACHIDA);

    await tap('Carry on for now');

    expect(colourOf(KAWAGUCHI)).toBe('stay');
  });

  it('tells the user when an edit could not be saved', async () => {
    await openThenFill('/place/11203');

    await tap('Mark as transit');

    expect(screen.getByText('This phone’s storage is full')).toBeOnTheScreen();
  });
});
