import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectNow } from '../../features/Clock/clockSlice';
import { getDocumentStatus, hasStarted } from '../../features/Documents/currentDocuments';
import { formatDate, formatExpiry } from '../../utils/formatDates';

/** Returns a function from a document to `Expires 14 Sep 2027`, `Expired …` or `Starts …`. */
export function useValidityText() {
  const { t } = useTranslation();
  const now = useSelector(selectNow);
  return function describeValidity(document) {
    if (!hasStarted(document, now))
      return t('validity.starts', { date: formatDate(document.issueDate) });
    const isExpired = getDocumentStatus(document, now) === 'expired';
    return t(isExpired ? 'validity.expired' : 'validity.expires', { date: formatExpiry(document) });
  };
}
