import { screen } from '@testing-library/react-native';

import { fixesBefore } from '@/db/fixes';

import { colourOf, moveTo, openApp, pass, setAppState } from '../support/app';
import { at, OTA } from '../support/geography';
import { newPhone, stay } from '../support/phone';

describe('check 2: entering a new town', () => {
  async function crossIntoOta() {
    const phone = newPhone();
    await stay(phone, at(9.8), 5);
    await openApp(phone);
    await moveTo(phone, at(10.2));
    return phone;
  }

  it('counts down the minutes to stop-by', async () => {
    const phone = await crossIntoOta();

    await pass(phone, 3);

    expect(screen.getByText('12 min to stop-by')).toBeOnTheScreen();
  });

  it('colours the town as stop-by after 20 minutes with no new fix', async () => {
    const phone = await crossIntoOta();

    await pass(phone, 20);

    expect(colourOf(OTA)).toBe('stop-by');
  });
});

describe('check 3: short moves', () => {
  it('stores no new fix for moves of 100 m', async () => {
    const phone = newPhone();
    await openApp(phone);

    for (const northKm of [9.85, 9.95, 10.05]) {
      await moveTo(phone, at(northKm));
      await pass(phone, 2);
    }

    expect([...fixesBefore(phone.storage.connect(), phone.time)]).toHaveLength(1);
    expect(colourOf(OTA)).toBe('unvisited');
  });
});

describe('check 12: permission revoked', () => {
  it('shows the banner on returning to the app', async () => {
    const phone = newPhone();
    await openApp(phone);
    await setAppState(phone, 'background');

    phone.location.access.permission = 'denied';
    await setAppState(phone, 'active');

    expect(screen.getByRole('alert')).toHaveTextContent('Recording has stopped: location permission is off.');
  });
});
