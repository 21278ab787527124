import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../locales/i18n';

const CHANNELS = ['reminders', 'tickets'];

const createContent = ({ title, body, route }) => ({ title, body, sound: true, data: { route } });

// Android reports `status: 'denied'` before it has ever asked, so `canAskAgain` decides.
function convertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** A notification is `{id, channel, title, body, route}`. Reusing an id replaces the earlier one. */
export const notifications = {
  /** Call before `requestPermission`: Android shows its prompt only once a channel exists. */
  async configureNotifications({ canShowBanner }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: canShowBanner(),
        shouldPlaySound: canShowBanner(),
        shouldShowList: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    for (const channel of CHANNELS) {
      await Notifications.setNotificationChannelAsync(channel, {
        name: i18n.t(`notificationChannels.${channel}`),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),

  scheduleNotification: (notification, date) =>
    Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: createContent(notification),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: notification.channel,
      },
    }),

  presentNotification: (notification) =>
    Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: createContent(notification),
      trigger: { channelId: notification.channel },
    }),

  listScheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier),

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Calls `listener(route)` for each tap, including the one that launched the app. */
  addTapListener(listener) {
    function handleResponse(response) {
      const route = response?.notification.request.content.data?.route;
      if (!route) return;
      Notifications.clearLastNotificationResponse();
      listener(route);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
