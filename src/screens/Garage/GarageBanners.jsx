import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { NotificationBanner } from '../../components/NotificationBanner';
import { selectHasScreenLock } from '../../features/Device/deviceSlice';
import { selectSettings } from '../../features/Settings/settingsSlice';

export function GarageBanners() {
  const { t } = useTranslation();
  const hasScreenLock = useSelector(selectHasScreenLock);
  const { remindersOn } = useSelector(selectSettings);
  return (
    <>
      {!hasScreenLock && (
        <Notice
          tone="warning"
          icon="lock-open"
          title={t('screenLock.removedTitle')}
          message={t('screenLock.removedMessage')}
        />
      )}
      {remindersOn && <NotificationBanner message={t('notifications.remindersOff')} />}
    </>
  );
}
