import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openApp, setAppState, tap } from '../support/app';
import { newPhone } from '../support/phone';
import { afterDayTrip } from '../support/travellers';

async function openWith(access, url) {
  const phone = newPhone();
  Object.assign(phone.location.access, access);
  await openApp(phone, url);
  return phone;
}

it.each([
  [{ permission: 'denied' }, 'app'],
  [{ servicesEnabled: false }, 'location-services'],
])('with %j, the banner opens the %s settings', async (access, page) => {
  const phone = await openWith(access, '/');

  await tap('Open settings');

  expect(phone.location.settingsOpened).toEqual([page]);
});

it('takes the banner away when the user comes back having allowed location', async () => {
  const phone = await openWith({ permission: 'denied' }, '/');

  phone.location.access.permission = 'always';
  await setAppState(phone, 'active');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows the banner when the phone refuses to start updates', async () => {
  const phone = newPhone();
  phone.location.startRecording = () => Promise.reject(new Error('refused'));

  await openApp(phone);

  expect(screen.getByRole('alert')).toHaveTextContent(/would not start/);
});

it('gives this platform’s steps away from "while using"', async () => {
  await openWith({ permission: 'while-using' }, '/settings');

  expect(screen.getByRole('alert')).toHaveTextContent(Platform.OS === 'ios' ? /choose Always/ : /Allow all the time/);
});

it('warns of approximate location in Settings', async () => {
  await openWith({ precise: false }, '/settings');

  expect(screen.getByRole('alert')).toHaveTextContent(/precise location/i);
});

it('shows in Settings that recording is on, and when the last fix came', async () => {
  await openApp(await afterDayTrip(), '/settings');

  expect(screen.getByRole('button', { name: 'Location Recording Last position: Jun 1, 2026 12:20' })).toBeOnTheScreen();
});

it('restarts recording on each return to the app', async () => {
  const phone = await openWith({}, '/');
  await setAppState(phone, 'background');

  await setAppState(phone, 'active');

  expect(phone.location.starts).toHaveLength(2);
});
