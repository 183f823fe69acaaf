import { screen } from '@testing-library/react-native';

import { colourOf, openApp, relaunch, tap, type } from '../support/app';
import { MACHIDA } from '../support/geography';
import { japanTime, newPhone, sessionsOf } from '../support/phone';
import { afterDayTrip } from '../support/travellers';

async function openForMachida() {
  const phone = newPhone();
  await openApp(phone, '/add-visit?code=13209');
  return phone;
}

it('reads full-width digits', async () => {
  const phone = await openForMachida();

  await type('Date', '２０２４／５／３');
  await type('Start time (Japan)', '９：３０');
  await type('Hours', '２．５');
  await tap('Save');

  expect(sessionsOf(phone)).toMatchObject([
    { start: japanTime('2024-05-03 09:30'), end: japanTime('2024-05-03 12:00') },
  ]);
});

it('dyes the town on the map', async () => {
  await openForMachida();

  await tap('Save');
  await tap('Back');

  expect(colourOf(MACHIDA)).toBe('stop-by');
});

it('keeps the prefecture chosen for the next entry', async () => {
  await openForMachida();

  await tap('Save');

  expect(screen.getByRole('button', { name: 'Prefecture: Tokyo' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Municipality: Choose' })).toBeOnTheScreen();
});

it('refuses a duration out of range, and keeps what was typed', async () => {
  await openForMachida();

  await type('Hours', '73');
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter from 0.25 to 72 hours.');
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('73');
});

it('names the session that a visit overlaps', async () => {
  await openApp(await afterDayTrip(), '/add-visit?code=11203');

  await type('Date', '2026/6/1');
  await type('Start time (Japan)', '8:30');
  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/overlaps .* Jun 1, 2026 09:00 – 12:00/);
});

it('asks before what was typed is lost', async () => {
  await openForMachida();
  await type('Hours', '5');

  await tap('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('leaves once the user agrees to lose it', async () => {
  await openForMachida();
  await type('Hours', '5');
  await tap('Back');

  await tap('Leave');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('can be deleted again from Place detail', async () => {
  const phone = await openForMachida();
  await tap('Save');
  await relaunch(phone, '/place/13209');

  await tap('Delete');
  await tap('Delete visit');

  expect(sessionsOf(phone)).toEqual([]);
});

it('is the only kind of session with a delete button', async () => {
  await openApp(await afterDayTrip(), '/place/13111');

  expect(screen.getByText('12:00 – 12:20')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
