import { DeviceEventEmitter } from 'react-native';

// expo-task-manager's native module. Import this before the code under test.

const EVENT_NAME = 'TaskManager.executeTask';
let finishEvent;

globalThis.expo.modules.ExpoTaskManager = {
  EVENT_NAME,
  notifyTaskFinishedAsync: async () => finishEvent(),
  addListener() {},
  removeListeners() {},
};

/** Sends an event to the recording task as the phone does, and resolves when the app reports it finished. */
export function runRecordingTask(event) {
  return new Promise((resolve) => {
    finishEvent = resolve;
    DeviceEventEmitter.emit(EVENT_NAME, { ...event, executionInfo: { eventId: '1', taskName: 'record-visits' } });
  });
}

export function nativeLocation({ lat = 35, lon = 139, accuracy = 20, timestamp = 1000 } = {}) {
  return { timestamp, coords: { latitude: lat, longitude: lon, accuracy } };
}
