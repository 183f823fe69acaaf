import { act } from '@testing-library/react-native';

import { signalChange } from '@/services/changes';

import { openApp, openTab, relaunch, setAppState, settle, tap } from '../support/app';
import { underHigh } from '../support/travellers';

async function visitEveryTab() {
  for (const tab of ['Map', 'Visits', 'Stats', 'Vault', 'Settings']) await openTab(tab);
}

/** What one change signal and one idle minute cost. */
async function workOf(phone) {
  let queries = 0;
  phone.storage.beforeStatement = () => queries++;
  await act(signalChange);
  await settle(60_000);
  return { queries, timers: jest.getTimerCount(), watches: phone.location.watchers.size };
}

it('does no more work with four tabs out of view than with none', async () => {
  const phone = await underHigh(0);
  await openApp(phone, '/settings');
  const alone = await workOf(phone);

  await visitEveryTab();

  expect(await workOf(phone)).toEqual(alone);
});

it('runs no timer and no location watch under a screen that needs neither', async () => {
  const phone = await underHigh(0);
  await openApp(phone);
  await visitEveryTab();

  await tap(/^Language/);

  expect(await workOf(phone)).toMatchObject({ timers: 0, watches: 0 });
});

it('watches and ticks while the map is in view', async () => {
  const phone = await underHigh(0);

  await openApp(phone);

  const { timers, watches } = await workOf(phone);
  expect(timers).toBeGreaterThan(0);
  expect(watches).toBe(1);
});

it('rests the map in the background as it does under another screen', async () => {
  const phone = await underHigh(0);
  await openApp(phone, '/language');
  const covered = await workOf(phone);
  await relaunch(phone, '/');

  await setAppState(phone, 'background');

  expect(await workOf(phone)).toEqual(covered);
});
