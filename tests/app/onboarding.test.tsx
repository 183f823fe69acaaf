import { screen } from '@testing-library/react-native';

import { launch, relaunch, tap } from '../support/app';
import { newPhone } from '../support/phone';

async function reachPermissionPage(answer) {
  const phone = newPhone();
  phone.location.access.permission = 'undetermined';
  phone.location.answer = answer;
  await launch(phone);
  await tap('Next');
  await tap('Next');
  return phone;
}

it('gives the reason for Always only after "while using" is granted', async () => {
  const phone = await reachPermissionPage('always');

  await tap('Continue');

  expect(phone.location.access.permission).toBe('while-using');
  expect(screen.getByText('One more step: “Always”')).toBeOnTheScreen();
});

it('starts recording once permission is given', async () => {
  const phone = await reachPermissionPage('always');

  await tap('Continue');
  await tap('Continue');

  expect(phone.location.starts).toHaveLength(1);
});

it('ends on the map, with the banner, when permission is refused', async () => {
  await reachPermissionPage('denied');

  await tap('Continue');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('lets someone who chose "Not now" allow location from the map', async () => {
  const phone = await reachPermissionPage('always');
  await tap('Not now');

  await tap('Allow location');

  expect(phone.location.starts).toHaveLength(1);
});

it('asks for notifications once, even when location is allowed later in the phone’s settings', async () => {
  const phone = await reachPermissionPage('denied');
  const ask = jest.spyOn(phone.notifier, 'requestPermission');
  await tap('Continue');

  phone.location.access.permission = 'always';
  await relaunch(phone);
  await relaunch(phone);

  expect(ask).toHaveBeenCalledTimes(1);
});

it('is not shown again', async () => {
  const phone = await reachPermissionPage('always');
  await tap('Not now');

  await relaunch(phone);

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});
