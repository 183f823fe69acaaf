import './native/sqlite';
import './native/task-manager';

import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { MapboxSurface } from '@/device/map/mapbox-surface';
import { Root } from '@/root';
import { startRecorder } from '@/services/recorder';

import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.0', nativeBuildVersion: '34' }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('@/root', () => ({ Root: jest.fn(() => null) }));
jest.mock('@/services/recorder', () => ({ startRecorder: jest.fn() }));

async function openApp() {
  const [App] = registerRootComponent.mock.lastCall;
  await render(<App />);
  return Root.mock.lastCall[0];
}

test('the screens get the services that the recorder has', async () => {
  const { services } = await openApp();

  expect(services).toMatchObject(startRecorder.mock.lastCall[0]);
});

test('the screens get the Mapbox map', async () => {
  expect((await openApp()).MapSurface).toBe(MapboxSurface);
});

test('the version includes the build number', async () => {
  expect((await openApp()).services.appVersion).toBe('1.2.0 (34)');
});

test('the services stay the same object when Android opens the app again in a living process', async () => {
  const first = await openApp();
  const second = await openApp();

  expect(second.services).toBe(first.services);
});

test('the splash screen is kept up for the root to hide', async () => {
  await openApp();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});
