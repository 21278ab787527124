import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectNow } from '../features/Clock/clockSlice';
import { getDocumentStatus } from '../features/Documents/currentDocuments';
import { countDaysUntil } from '../utils/jamaicaTime';
import { Badge } from './Badge';

/** The expiry status of `document`, or "Missing" without one. */
export function StatusBadge({ document }) {
  const { t } = useTranslation();
  const now = useSelector(selectNow);
  const status = document ? getDocumentStatus(document, now) : 'missing';
  const label = ['amber', 'urgent'].includes(status)
    ? t('status.daysLeft', { count: countDaysUntil(document.expiryDate, now) })
    : t(`status.${status}`);
  return <Badge status={status} label={label} />;
}
