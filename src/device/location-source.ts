import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Fix } from '@/lib/recording/fix';
import type { LocationAccess } from '@/lib/recording/status';
import { SECOND_MS } from '@/lib/time/units';
import type { LocationSource } from '@/services/interfaces/location-source';

import { loadIntentLauncher, loadLinking } from './late-libraries';

/** Phones keep this name across updates. Changing it stops recording until the app is next opened. */
const RECORDING_TASK = 'record-visits';

const RECORDING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 300,
  // Android only. At 30 s a bullet train crosses small towns unseen.
  timeInterval: 15 * SECOND_MS,
  // Nothing would resume updates that iOS had paused.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Other,
  // With a distance filter and no indicator, iOS may suspend the app.
  showsBackgroundLocationIndicator: true,
};

const DOT_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 10,
  timeInterval: 3 * SECOND_MS,
  mayShowUserSettingsDialog: false,
};

export const locationSource: LocationSource = {
  onFixes(receive) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(RECORDING_TASK, async ({ data }) => {
      // An error, such as having no signal, arrives as an event without locations.
      if (data?.locations?.length) await receive(data.locations.map(toFix));
    });
  },

  async getAccess() {
    const foreground = await Location.getForegroundPermissionsAsync();
    return {
      permission: await permissionOf(foreground),
      precise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      servicesEnabled: await Location.hasServicesEnabledAsync(),
    };
  },

  async requestWhileUsing() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestAlways() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async startRecording({ title, body }) {
    // Android would report success, having cancelled the running request and placed no new one.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are off.');

    await Location.startLocationUpdatesAsync(RECORDING_TASK, {
      ...RECORDING_OPTIONS,
      foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
    });
  },

  watchPosition(onMove) {
    let stopped = false;

    async function start(): Promise<Location.LocationSubscription | null> {
      // expo-location never lets go of the callback of a watch that it refuses.
      const { granted } = await Location.getForegroundPermissionsAsync();
      if (!granted || stopped) return null;

      return Location.watchPositionAsync(DOT_OPTIONS, ({ coords }) => {
        if (!stopped) onMove({ lat: coords.latitude, lon: coords.longitude });
      });
    }

    // A watch that fails only leaves the map without its dot.
    const started = start().catch(() => null);
    return () => {
      stopped = true;
      void started.then((watch) => watch?.remove());
    };
  },

  async openSettings(page) {
    // iOS lets an app open its own page only.
    if (page === 'location-services' && Platform.OS === 'android') {
      const { ActivityAction, startActivityAsync } = loadIntentLauncher();
      await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
    } else {
      await loadLinking().openSettings();
    }
  },
};

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const accuracyUnknown = Platform.OS === 'android' && coords.accuracy === 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // iOS reports fractions of a millisecond.
    time: Math.floor(timestamp),
    accuracyMetres: accuracyUnknown ? null : coords.accuracy,
  };
}

async function permissionOf(foreground: Location.LocationPermissionResponse): Promise<LocationAccess['permission']> {
  if (foreground.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!foreground.granted) return 'denied';

  const always = foreground.ios
    ? foreground.ios.scope === 'always'
    : (await Location.getBackgroundPermissionsAsync()).granted;
  return always ? 'always' : 'while-using';
}
