import { screen } from '@testing-library/react-native';

import { colourOf, listedTowns, openApp, setAppState, settle, tap } from '../support/app';
import { KAWAGUCHI, SETAGAYA } from '../support/geography';
import { afterDayTrip, underHigh } from '../support/travellers';

it('has no tab under Normal', async () => {
  await openApp(await afterDayTrip());

  expect(screen.queryByRole('tab', { name: 'Vault' })).toBeNull();
});

it('shows a locked tool’s condition', async () => {
  await openApp(await underHigh(2), '/vault');

  expect(screen.getByRole('button', { name: /^Next move/ })).toHaveTextContent(/7 days under High\s5 days to go/);
});

it('keeps a tool locked when it is opened by a link', async () => {
  await openApp(await underHigh(13), '/tools/replay');

  expect(screen.getByText('Opens after 14 days under High')).toBeOnTheScreen();
});

it('keeps Place history locked under Normal', async () => {
  await openApp(await afterDayTrip(), '/tools/history/11203');

  expect(screen.getByText('Opens when the difficulty is High')).toBeOnTheScreen();
});

it('lists the ten nearest unvisited towns, nearest first', async () => {
  await openApp(await underHigh(7), '/tools/next-move');

  const towns = screen.getAllByRole('button', { name: / km/ });
  expect(towns).toHaveLength(10);
  expect(towns[0]).toHaveTextContent(/Ōta10.0 km/);
});

it('lists the towns behind a year’s ring', async () => {
  await openApp(await underHigh(30), '/tools/rings');

  expect(screen.getByText('2 first visits in 2026')).toBeOnTheScreen();
  expect(listedTowns()).toEqual(['Kawaguchi', 'Setagaya']);
});

describe('Replay', () => {
  let phone;

  beforeEach(async () => {
    phone = await underHigh(14);
    await openApp(phone, '/tools/replay');
  });

  it('begins with the first town alone', () => {
    expect([KAWAGUCHI, SETAGAYA].map(colourOf)).toEqual(['stay', 'unvisited']);
  });

  it('dyes the next town as it plays', async () => {
    await tap('Play');
    await settle(1000);

    expect(colourOf(SETAGAYA)).toBe('long-stay');
  });

  it('follows with the camera', async () => {
    await tap('Play');
    await settle(1000);

    expect(screen.getByTestId('map').props.camera.center.lat).toBe(SETAGAYA.lat);
  });

  it('stops while out of view', async () => {
    await tap('Play');

    await setAppState(phone, 'background');
    await settle(5000);

    expect(colourOf(SETAGAYA)).toBe('unvisited');
  });
});
