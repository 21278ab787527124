import { i18n } from '../../locales/i18n';
import { countDaysUntil } from '../../utils/jamaicaTime';
import { URGENT_DAY_COUNT } from '../Documents/expiryStatus';

const BADGE_STATUSES = { outstanding: 'amber', paid: 'valid', court: 'urgent', warrant: 'expired' };

/** Returns the `status`, `label` and optional `icon` of the badge of `ticket`. */
export function getTicketBadge({ status, statusText, paymentDueDate }, now) {
  if (status === 'other') {
    return {
      status: 'missing',
      icon: 'help-circle',
      label: statusText || i18n.t('tickets.statuses.other'),
    };
  }
  if (status !== 'outstanding' || !paymentDueDate) {
    return { status: BADGE_STATUSES[status], label: i18n.t(`tickets.statuses.${status}`) };
  }
  const count = countDaysUntil(paymentDueDate, now);
  if (count < 0) return { status: 'expired', label: i18n.t('tickets.overdue') };
  return {
    status: count <= URGENT_DAY_COUNT ? 'urgent' : 'amber',
    label: i18n.t('tickets.payIn', { count }),
  };
}
