import { screen } from '@testing-library/react-native';

import { colourOf, openApp, openTab, tap } from '../support/app';
import { OTA } from '../support/geography';
import { wait } from '../support/phone';
import { afterDayTrip, DAY_MINUTES } from '../support/travellers';

async function openAfter(days, url = '/') {
  const phone = await afterDayTrip();
  wait(phone, days * DAY_MINUTES);
  await openApp(phone, url);
}

async function switchTo(difficulty) {
  await openTab('Settings');
  await tap(/^Recording/);
  await tap(difficulty, 'radio');
  await tap('Back');
  await openTab('Map');
}

describe('check 4: High too early', () => {
  it('is disabled after 10 days, and shows the days remaining', async () => {
    await openAfter(10, '/recording');

    expect(screen.getByRole('radio', { name: /^High 20 days to go/ })).toBeDisabled();
  });
});

describe('check 5: counting under High', () => {
  it('turns a 20-minute town grey', async () => {
    await openAfter(35);

    await switchTo(/^High/);

    expect(colourOf(OTA)).toBe('unvisited');
  });

  it('restores the town on switching back', async () => {
    await openAfter(35);
    await switchTo(/^High/);

    await switchTo(/^Normal/);

    expect(colourOf(OTA)).toBe('stop-by');
  });
});
