import { screen } from '@testing-library/react-native';

import { listedTowns, openApp, tap, type } from '../support/app';
import { afterDayTrip } from '../support/travellers';

beforeEach(async () => openApp(await afterDayTrip(), '/visits'));

it('shows each town’s name, stay, prefecture, last visit and tier', () => {
  expect(screen.getByRole('button', { name: 'Ōta 20 min Tokyo · Jun 1, 2026 Stop-by' })).toBeOnTheScreen();
});

it('lists the longest stay first', () => {
  expect(listedTowns()).toEqual(['Kawaguchi', 'Ōta', 'Setagaya']);
});

it('lists the newest first when asked', async () => {
  await tap('Newest', 'radio');

  expect(listedTowns()).toEqual(['Setagaya', 'Ōta', 'Kawaguchi']);
});

it('narrows the list to a search', async () => {
  await type('Search by name', 'おおた');

  expect(listedTowns()).toEqual(['Ōta']);
});

it('says when nothing matches', async () => {
  await type('Search by name', 'zzz');

  expect(screen.getByText('No town matches')).toBeOnTheScreen();
});

it('opens a town’s sessions from its row', async () => {
  await tap(/^Ōta/);

  expect(screen.getByText('12:00 – 12:20')).toBeOnTheScreen();
});
