import { createAction } from '@reduxjs/toolkit';

import { i18n } from '../../locales/i18n';
import { callEndpoint } from '../../services/Api/callEndpoint';

export const ticketAlertShown = createAction('tickets/alertShown');

// The text holds no ticket details, because it appears on the phone's lock screen.
const createAlertNotification = (messageId) => ({
  id: `ticket-${messageId}`,
  channel: 'tickets',
  title: i18n.t('alerts.notificationTitle'),
  body: i18n.t('alerts.notificationBody'),
  route: { name: 'Tabs', params: { screen: 'Tickets', params: { messageId } } },
});

/** Shows a notification for each outbox message that has none yet, then acknowledges them all. */
export const syncAlertMessages =
  () =>
  (dispatch, getState, { backgroundStore, notifications, mutexes }) =>
    mutexes.alertMessages.runExclusive(async () => {
      const { deviceToken, shownMessageIds } = await backgroundStore.readRecords();
      if (!deviceToken) return;

      const authorization = `Bearer ${deviceToken}`;
      const messages = await dispatch(callEndpoint('listAlertMessages', { authorization }));
      const messageIds = messages.map((message) => message.id);
      const newIds = messageIds.filter((id) => !shownMessageIds.includes(id));
      if (newIds.length > 0) {
        for (const id of newIds)
          await notifications.presentNotification(createAlertNotification(id));
        await backgroundStore.updateRecords((records) => ({
          ...records,
          shownMessageIds: messageIds,
        }));
        dispatch(ticketAlertShown());
      }
      for (const id of messageIds)
        await dispatch(callEndpoint('acknowledgeAlertMessage', { id, authorization }));
    });
