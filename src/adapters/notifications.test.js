import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const ROUTE = { name: 'AllDocuments' };
const REMINDER = {
  id: 'reminder-1',
  channel: 'reminders',
  title: 'Title',
  body: 'Body',
  route: ROUTE,
};

test('schedules with a typed date trigger on the channel', async () => {
  const date = new Date('2027-01-12T14:00:00Z');

  await notifications.scheduleNotification(REMINDER, date);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: { title: 'Title', body: 'Body', sound: true, data: { route: ROUTE } },
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

test('presents with a trigger that has only the channel', async () => {
  await notifications.presentNotification(REMINDER);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    channelId: 'reminders',
  });
});

test('creates both channels on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.configureNotifications({ canShowBanner: () => true });

  expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual([
    'reminders',
    'tickets',
  ]);
});

test('lists a foreground notification without a banner when banners are not allowed', async () => {
  await notifications.configureNotifications({ canShowBanner: () => false });

  const behaviour =
    await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification();

  expect(behaviour).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldShowList: true,
  });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('reports %j as %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { route: ROUTE } } } },
  });
  const listener = jest.fn();

  notifications.addTapListener(listener);

  expect(listener).toHaveBeenCalledWith(ROUTE);
});

test('clears both pending and delivered notifications', async () => {
  await notifications.clearNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
