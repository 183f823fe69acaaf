import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifier } from '@/device/notifier';

let mockLastTap;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: () => mockLastTap,
  clearLastNotificationResponse: () => (mockLastTap = null),
}));

const TROPHY = { id: 'a', channel: { id: 'trophies', name: 'トロフィー' }, title: 'T', body: 'B', trophyId: 'fuji' };
const REMINDER = { id: 'b', channel: { id: 'recording', name: '記録' }, title: 'T', body: 'B', at: 5000 };

const tapOn = (data) => (mockLastTap = { notification: { request: { content: { data } } } });
const sendEvent = (tap) => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tap);

beforeEach(() => {
  jest.clearAllMocks();
  mockLastTap = null;
});

describe('posting', () => {
  test('a notice with no time is shown now, in its channel', async () => {
    await notifier.post(TROPHY);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'a',
      content: { title: 'T', body: 'B', data: { trophyId: 'fuji' } },
      trigger: { channelId: 'trophies' },
    });
  });

  test('a notice with a time is scheduled for then', async () => {
    await notifier.post(REMINDER);

    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({ type: 'date', date: 5000, channelId: 'recording' });
  });

  test("the channel gets its name in the user's language, on Android only", async () => {
    await notifier.post(TROPHY);

    const names = Notifications.setNotificationChannelAsync.mock.calls.map(([id, { name }]) => [id, name]);
    expect(names).toEqual(Platform.select({ android: [['trophies', 'トロフィー']], ios: [] }));
  });

  test('a scheduled notice takes the shown one with its id out of the tray', async () => {
    await notifier.post(REMINDER);

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(REMINDER.id);
  });

  test('a shown notice cancels the scheduled one with its id', async () => {
    await notifier.post(TROPHY);

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(TROPHY.id);
  });

  test('without permission nothing is posted', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await notifier.post(TROPHY);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('taps', () => {
  const open = jest.fn();

  test("a tap on a trophy's notice opens the trophy", () => {
    notifier.onTrophyOpened(open);

    sendEvent(tapOn({ trophyId: 'fuji' }));

    expect(open.mock.calls).toEqual([['fuji']]);
  });

  test('the tap that launched the app is reported once, although its event follows', () => {
    const tap = tapOn({ trophyId: 'fuji' });

    notifier.onTrophyOpened(open);
    sendEvent(tap);

    expect(open.mock.calls).toEqual([['fuji']]);
  });

  test('a tap is not reported again to the next listener', () => {
    tapOn({ trophyId: 'fuji' });
    notifier.onTrophyOpened(() => {})();

    notifier.onTrophyOpened(open);

    expect(open).not.toHaveBeenCalled();
  });

  test('a tap on any other notice opens no trophy', () => {
    notifier.onTrophyOpened(open);

    sendEvent(tapOn({}));

    expect(open).not.toHaveBeenCalled();
  });
});
