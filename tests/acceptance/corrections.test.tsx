import { screen } from '@testing-library/react-native';

import { setTransit } from '@/services/edits';

import { chooseTown, colourOf, moveTo, openApp, openTab, pass, tap, type } from '../support/app';
import { KAWAGUCHI, MACHIDA, OTA, SAGAMIHARA, SETAGAYA } from '../support/geography';
import { newPhone, sessionsOf } from '../support/phone';
import { afterDayTrip } from '../support/travellers';

describe('check 6: a transit window', () => {
  it('counts only the first and last of five towns', async () => {
    const phone = newPhone();
    const route = [SETAGAYA, OTA, KAWAGUCHI, MACHIDA, SAGAMIHARA];
    await openApp(phone, '/settings');
    await tap(/^Transit mode/);
    await tap('2 h', 'radio');
    await tap('Start');
    await openTab('Map');

    for (const town of route) {
      await pass(phone, 10);
      await moveTo(phone, town);
    }

    expect(route.filter((town) => colourOf(town) !== 'unvisited')).toEqual([SETAGAYA, SAGAMIHARA]);
  });
});

describe('check 7: restoring in tidy-up', () => {
  it('puts the town back on the map', async () => {
    const phone = await afterDayTrip();
    await setTransit(phone, [sessionsOf(phone)[1].id], true);
    await openApp(phone, '/tidy-up');

    await tap(/^Ōta/, 'checkbox');
    await tap('Restore to record');
    await tap('Back');

    expect(colourOf(OTA)).toBe('stop-by');
  });
});

describe('check 8: a manual visit dated tomorrow', () => {
  it('is blocked with an error', async () => {
    const phone = newPhone();
    await openApp(phone, '/add-visit');
    await chooseTown('Tokyo', 'Machida');

    await type('Date', '2026/6/2');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('The date cannot be in the future.');
    expect(sessionsOf(phone)).toEqual([]);
  });
});
