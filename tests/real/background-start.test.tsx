import { connections } from '../device/native/sqlite';
import { nativeLocation, runRecordingTask } from '../device/native/task-manager';

import { readFileSync } from 'node:fs';

import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

const mockLoaded = [];
const mockLookupFile = new File(Paths.cache, 'lookup.bin');

jest.mock('@/root', () => mockLoaded.push('the screens'));
jest.mock('tamagui', () => mockLoaded.push('Tamagui'));
jest.mock('expo-router', () => mockLoaded.push('expo-router'));
jest.mock('@rnmapbox/maps', () => mockLoaded.push('Mapbox'));

jest.mock('@/assets/boundaries/lookup.bin', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: mockLookupFile.uri }) }) },
}));

let mockFixesWhenNotificationsLoaded;
jest.mock('expo-notifications', () => {
  mockFixesWhenNotificationsLoaded = mockRows('SELECT * FROM fixes');
  return { getPermissionsAsync: async () => ({ granted: false }) };
});

const mockRows = (sql) => connections[0].sqlite.prepare(sql).all();

const AT_TOKYO_STATION = Date.parse('2025-04-01T09:00+09:00');
const AT_YOKOHAMA_STATION = Date.parse('2025-04-01T09:30+09:00');

beforeAll(async () => {
  await mockLookupFile.write(readFileSync('assets/boundaries/lookup.bin'));
  AppState.currentState = 'background';
  jest.requireActual('../../index');

  const locations = [
    nativeLocation({ lat: 35.6812, lon: 139.7661, timestamp: AT_TOKYO_STATION }),
    nativeLocation({ lat: 35.4658, lon: 139.6223, timestamp: AT_YOKOHAMA_STATION }),
  ];
  await runRecordingTask({ data: { locations } });
});

test('a background start records a batch with no screen mounted', () => {
  expect(mockRows('SELECT area_code, start_at, end_at FROM sessions ORDER BY start_at')).toEqual([
    { area_code: '13101', start_at: AT_TOKYO_STATION, end_at: AT_YOKOHAMA_STATION },
    { area_code: '14100', start_at: AT_YOKOHAMA_STATION, end_at: null },
  ]);
});

test('a background start loads no screen, Tamagui, router or Mapbox code', () => {
  expect(mockLoaded).toEqual([]);
});

test('a background start stores its fixes before it loads the notification library', () => {
  expect(mockFixesWhenNotificationsLoaded).toHaveLength(2);
});
