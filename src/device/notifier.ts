import { Platform } from 'react-native';

import type { Notifier } from '@/services/interfaces/notifier';

import { loadNotifications } from './late-libraries';

export const notifier: Notifier = {
  async requestPermission() {
    await loadNotifications().requestPermissionsAsync({ ios: { allowAlert: true } });
  },

  async post({ id, channel, title, body, trophyId, at }) {
    const Notifications = loadNotifications();
    // A refusal is the user's choice, and iOS would report it as an error.
    if (!(await Notifications.getPermissionsAsync()).granted) return;

    if (Platform.OS === 'android') {
      // Setting it again renames it after a change of language, and keeps the user's own choices.
      await Notifications.setNotificationChannelAsync(channel.id, {
        name: channel.name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }

    // The phone replaces a shown notice only by a shown one, and a scheduled notice only by a scheduled one.
    const request = { identifier: id, content: { title, body, data: trophyId ? { trophyId } : {} } };
    if (at === undefined) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({ ...request, trigger: { channelId: channel.id } });
    } else {
      await Notifications.dismissNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        ...request,
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: channel.id },
      });
    }
  },

  async dismissAll() {
    await loadNotifications().dismissAllNotificationsAsync();
  },

  onTrophyOpened(open) {
    const Notifications = loadNotifications();

    // The tap that launched the app may also come as an event. Taking every tap from one place reports it once.
    function takeLastTap(): void {
      const trophyId = Notifications.getLastNotificationResponse()?.notification.request.content.data?.trophyId;
      Notifications.clearLastNotificationResponse();
      if (typeof trophyId === 'string') open(trophyId);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(takeLastTap);
    takeLastTap();
    return () => subscription.remove();
  },
};
