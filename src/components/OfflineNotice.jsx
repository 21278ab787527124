import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../features/Device/deviceSlice';
import { Notice } from './Notice';

export function OfflineNotice({ message }) {
  const { t } = useTranslation();
  if (useSelector(selectIsOnline)) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t('common.needsInternet')}
      message={message}
    />
  );
}
