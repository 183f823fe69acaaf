import { nativeLocation, runRecordingTask } from './native/task-manager';

import { setImmediate as settle } from 'node:timers/promises';

import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { locationSource } from '@/device/location-source';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

function phoneAllows({ status = 'granted', always = true, precise = true, services = true } = {}) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status,
    granted: status === 'granted',
    ...Platform.select({
      ios: { ios: { scope: always ? 'always' : 'whenInUse', accuracy: precise ? 'full' : 'reduced' } },
      android: { android: { accuracy: precise ? 'fine' : 'coarse' } },
    }),
  });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: always });
  Location.hasServicesEnabledAsync.mockResolvedValue(services);
}

beforeEach(() => {
  jest.clearAllMocks();
  phoneAllows();
});

describe('fixes', () => {
  async function batchesFrom(event) {
    const batches = [];
    locationSource.onFixes(async (fixes) => {
      await settle();
      batches.push(fixes);
    });
    await runRecordingTask(event);
    return batches;
  }

  async function fixFrom(location) {
    const [[fix]] = await batchesFrom({ data: { locations: [nativeLocation(location)] } });
    return fix;
  }

  // expo-task-manager warns of a task that is first defined after loading.
  locationSource.onFixes(async () => {});

  test('a batch is received whole before the phone is told that the task has finished', async () => {
    const locations = [nativeLocation({ lat: 35, lon: 139 }), nativeLocation({ lat: 36, lon: 140, timestamp: 2000 })];

    expect(await batchesFrom({ data: { locations } })).toEqual([
      [
        { lat: 35, lon: 139, time: 1000, accuracyMetres: 20 },
        { lat: 36, lon: 140, time: 2000, accuracyMetres: 20 },
      ],
    ]);
  });

  test('a time is cut to whole milliseconds', async () => {
    expect(await fixFrom({ timestamp: 1000.75 })).toMatchObject({ time: 1000 });
  });

  test('an accuracy of zero is unknown on Android only', async () => {
    expect(await fixFrom({ accuracy: 0 })).toMatchObject({ accuracyMetres: Platform.OS === 'android' ? null : 0 });
  });

  test('a negative accuracy is passed on, for the recorder to drop', async () => {
    expect(await fixFrom({ accuracy: -1 })).toMatchObject({ accuracyMetres: -1 });
  });

  test.each([null, {}])('an error with %j for its data delivers nothing', async (data) => {
    expect(await batchesFrom({ data, error: { code: 0, message: 'Location unknown' } })).toEqual([]);
  });
});

describe('access', () => {
  test.each([
    [{}, { permission: 'always', precise: true, servicesEnabled: true }],
    [{ always: false }, { permission: 'while-using' }],
    [{ status: 'denied', always: false }, { permission: 'denied' }],
    [{ status: 'undetermined', always: false }, { permission: 'undetermined' }],
    [{ precise: false }, { precise: false }],
    [{ services: false }, { servicesEnabled: false }],
  ])('a phone with %j reads as %j', async (phone, access) => {
    phoneAllows(phone);

    expect(await locationSource.getAccess()).toMatchObject(access);
  });
});

describe('starting to record', () => {
  const notice = { title: '記録中', body: '訪れたまちを記録しています' };

  test('asks for a fix every 300 m, never paused or deferred, under the given notice', async () => {
    await locationSource.startRecording(notice);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('record-visits', {
      accuracy: Location.Accuracy.Balanced,
      distanceInterval: 300,
      timeInterval: 15_000,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.Other,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        killServiceOnDestroy: false,
      },
    });
  });

  test('fails with location services off, and leaves the running request alone', async () => {
    phoneAllows({ services: false });

    await expect(locationSource.startRecording(notice)).rejects.toThrow('services are off');
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe("the dot's watch", () => {
  const remove = jest.fn();
  const onMove = jest.fn();
  const moveTo = (point) => Location.watchPositionAsync.mock.lastCall[1](nativeLocation(point));

  async function startWatch() {
    const stop = locationSource.watchPosition(onMove);
    await settle();
    return stop;
  }

  beforeEach(() => {
    Location.watchPositionAsync.mockResolvedValue({ remove });
  });

  test('reports each move until it is stopped', async () => {
    const stop = await startWatch();

    moveTo({ lat: 35, lon: 139 });
    stop();
    moveTo({ lat: 36, lon: 140 });

    expect(onMove.mock.calls).toEqual([[{ lat: 35, lon: 139 }]]);
  });

  test("never opens Android's dialog about location accuracy", async () => {
    await startWatch();

    expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({ mayShowUserSettingsDialog: false });
  });

  test('does not start without permission', async () => {
    phoneAllows({ status: 'denied', always: false });

    await startWatch();

    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  });

  test('does not start when it is stopped at once', async () => {
    locationSource.watchPosition(onMove)();
    await settle();

    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  });

  test('is removed when it is stopped while the phone is still starting it', async () => {
    const starting = Promise.withResolvers();
    Location.watchPositionAsync.mockReturnValue(starting.promise);
    const stop = await startWatch();

    stop();
    starting.resolve({ remove });
    await settle();

    expect(remove).toHaveBeenCalledTimes(1);
  });

  test('can be stopped after it failed to start', async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error('Location request rejected'));

    const stop = await startWatch();

    expect(stop).not.toThrow();
  });
});

describe('settings', () => {
  test("the app's own page opens", async () => {
    await locationSource.openSettings('app');

    expect(openSettings).toHaveBeenCalled();
  });

  test("location services open on Android, and the app's own page stands in for them on iOS", async () => {
    await locationSource.openSettings('location-services');

    if (Platform.OS === 'ios') expect(openSettings).toHaveBeenCalled();
    else expect(startActivityAsync).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});
