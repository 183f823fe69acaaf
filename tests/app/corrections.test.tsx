import { screen } from '@testing-library/react-native';

import { startTransitMode } from '@/services/transit-mode';

import { colourOf, listedTowns, openApp, openTab, pass, relaunch, tap } from '../support/app';
import { KAWAGUCHI, OTA, SETAGAYA } from '../support/geography';
import { newPhone, sessionsOf, stay, wait } from '../support/phone';
import { afterDayTrip, DAY_MINUTES } from '../support/travellers';

describe('a session marked as transit in Place detail', () => {
  beforeEach(async () => {
    await openApp(await afterDayTrip());
    await openTab('Stats');
    await openTab('Visits');
    await tap(/^Ōta/);
    await tap('Mark as transit');
    await tap('Back');
  });

  it('leaves Visits', () => {
    expect(listedTowns()).toEqual(['Kawaguchi', 'Setagaya']);
  });

  it('leaves Map', async () => {
    await openTab('Map');

    expect(colourOf(OTA)).toBe('unvisited');
  });

  it('leaves Stats', async () => {
    await openTab('Stats');

    expect(screen.getByText('Municipalities').parent).toHaveTextContent(/2 \/ 1,741/);
  });
});

describe('tidy-up', () => {
  it('marks a whole day at once', async () => {
    const phone = await afterDayTrip();
    await openApp(phone, '/tidy-up');

    await tap('Whole day, Mon, Jun 1', 'checkbox');
    await tap('Mark as transit');

    expect(sessionsOf(phone).map((session) => session.transit)).toEqual([true, true, true]);
  });

  it('marks a day’s brief passes and leaves the stays before and after', async () => {
    const phone = newPhone();
    await stay(phone, SETAGAYA, 15);
    await stay(phone, OTA, 14);
    await stay(phone, KAWAGUCHI, 5);
    await openApp(phone, '/tidy-up');

    await tap(/^Under 15 min/, 'checkbox');
    await tap('Mark as transit');

    expect(sessionsOf(phone).map((session) => session.transit)).toEqual([false, true, false]);
  });

  it('leaves out what ended more than a week ago', async () => {
    const phone = await afterDayTrip();
    wait(phone, 8 * DAY_MINUTES);

    await openApp(phone, '/tidy-up');

    expect(listedTowns()).toEqual(['Setagaya']);
  });
});

describe('the transit chip', () => {
  async function openInTransit(hours) {
    const phone = newPhone();
    startTransitMode(phone, hours);
    await openApp(phone);
    return phone;
  }

  it.each(['/', '/settings'])('shows the end time on %s after a restart', async (url) => {
    await relaunch(await openInTransit(2), url);

    expect(screen.getByText('In transit until 11:00')).toBeOnTheScreen();
  });

  it('goes by itself when the time is up', async () => {
    await pass(await openInTransit(2), 120);

    expect(screen.queryByText(/^In transit/)).toBeNull();
  });

  it('ends a window with no end on Stop', async () => {
    await openInTransit(null);

    await tap('Stop');

    expect(screen.queryByText(/^In transit/)).toBeNull();
  });
});
