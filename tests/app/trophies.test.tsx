import { act, screen } from '@testing-library/react-native';

import { findTrophy } from '@/lib/trophies/trophies';

import { moveTo, openApp, settle, tap } from '../support/app';
import { OTA, SETAGAYA } from '../support/geography';
import { newPhone, stay } from '../support/phone';
import { afterDayTrip } from '../support/travellers';

it('toasts a trophy earned in view, with the option that it unlocked', async () => {
  const phone = newPhone();
  await stay(phone, SETAGAYA, 10);
  await openApp(phone);

  await moveTo(phone, OTA);

  expect(screen.getByRole('button', { name: /^Trophy earned/ })).toHaveTextContent(/Unlocked: Theme “Sakura”/);
});

it('opens the trophy of a tapped notification', async () => {
  const phone = await afterDayTrip();
  await openApp(phone);

  await act(() => phone.notifier.tap([...phone.notifier.notices.values()].find((notice) => notice.trophyId)));
  await settle();

  expect(screen.getByRole('heading', { name: 'First Dip' })).toBeOnTheScreen();
});

it('shows when a trophy was earned', async () => {
  await openApp(await afterDayTrip(), '/trophy/first-town');

  expect(screen.getByText('Earned on Jun 1, 2026')).toBeOnTheScreen();
});

it('enlarges an earned stamp to a screen of its own', async () => {
  await openApp(await afterDayTrip(), '/trophy/first-town');

  await tap('Enlarge the stamp');

  expect(screen.getByRole('heading')).toHaveTextContent('First Dip');
});

it('shows the progress of a trophy that is not earned yet', async () => {
  await openApp(await afterDayTrip(), '/trophy/towns-10');

  expect(screen.getByText('3 / 10')).toBeOnTheScreen();
});

it('shows nothing but the hint of a hidden trophy', async () => {
  await openApp(newPhone(), '/trophy/drift-ice');

  const words = screen.getAllByText(/./).map((text) => text.props.children);
  expect(words).toEqual(['Trophy', 'Hidden trophy', findTrophy('drift-ice').hint.en]);
});

it('gives no stamp away through a link', async () => {
  await openApp(newPhone(), '/stamp/drift-ice');

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
