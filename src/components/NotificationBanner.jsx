import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useAdapters } from '../context/AdaptersContext';
import { selectNotificationPermission } from '../features/Device/deviceSlice';
import { requestNotificationPermission } from '../features/Device/requestNotificationPermission';
import { Notice } from './Notice';

/** Shown while notifications are not allowed. `message` says what the user is missing. */
export function NotificationBanner({ message }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { links } = useAdapters();
  const actionsByPermission = {
    undetermined: {
      label: t('notifications.turnOn'),
      onPress: () => dispatch(requestNotificationPermission()),
    },
    denied: { label: t('common.openSettings'), onPress: links.openAppSettings },
  };
  const action = actionsByPermission[useSelector(selectNotificationPermission)];

  if (!action) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('notifications.offTitle')}
      message={message}
      actions={[action]}
    />
  );
}
