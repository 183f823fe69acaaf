import { screen } from '@testing-library/react-native';

import { listedTowns, openApp, tap } from '../support/app';
import { afterDayTrip } from '../support/travellers';

beforeEach(async () => openApp(await afterDayTrip(), '/stats'));

it.each([
  ['Municipalities', '3 / 1,741'],
  ['Prefectures', '2 / 47'],
  ['Cumulative stay', '3 h 25 min'],
  ['Kantō', '3 / 316'],
])('shows %s as %s', (name, figure) => {
  expect(screen.getByText(name).parent).toHaveTextContent(figure, { exact: false });
});

it('shows the time to the next tier of the record in progress', () => {
  expect(screen.getByText('10 min to stop-by')).toBeOnTheScreen();
});

it('opens a prefecture on its visited towns', async () => {
  await tap(/^Kantō 3/);
  await tap(/^Tokyo 2 \/ 62/);

  expect(listedTowns()).toEqual(['Ōta', 'Setagaya']);
});

it('lists a prefecture’s unvisited towns too', async () => {
  await tap(/^Kantō 3/);
  await tap(/^Tokyo 2/);

  await tap('Not yet', 'radio');

  expect(screen.getByRole('button', { name: 'Chiyoda Tokyo Unvisited' })).toBeOnTheScreen();
});
