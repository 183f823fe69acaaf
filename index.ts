import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppState } from 'react-native';

import { createBoundaries } from '@/device/boundaries';
import { locationSource } from '@/device/location-source';
import { notifier } from '@/device/notifier';
import { createStorage } from '@/device/storage';
import { systemLanguage } from '@/device/system-language';
import { startRecorder } from '@/services/recorder';
import type { RecorderServices } from '@/services/services';

const services: RecorderServices = {
  storage: createStorage(),
  boundaries: createBoundaries(),
  location: locationSource,
  notifier,
  now: () => Date.now(),
  systemLanguage,
  // iOS calls the app inactive while it launches and under a system dialog.
  isInForeground: () => AppState.currentState !== 'background',
};

// As the bundle loads: a fix that finds no task defined makes the phone unregister it.
startRecorder(services);

let screens: ReactElement | undefined;

/** Called at the first render, which a background start never reaches. */
function loadScreens(): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load every screen for each fix.
  const { createScreens }: typeof import('@/device/screens') = require('@/device/screens');
  screens ??= createScreens(services);
  return screens;
}

registerRootComponent(function App() {
  return loadScreens();
});
