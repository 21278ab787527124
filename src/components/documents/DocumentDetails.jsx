import { useTranslation } from 'react-i18next';

import { formatDate, formatExpiry } from '../../utils/formatDates';
import { RowCard } from '../Card';
import { DetailRow } from '../DetailRow';

export function DocumentDetails({ document }) {
  const { t } = useTranslation();
  const { type, issueDate, certificateNo, source } = document;
  return (
    <RowCard>
      <DetailRow label={t('fields.expiryDate')} value={formatExpiry(document)} />
      {issueDate && (
        <DetailRow label={t('fields.issueDate', { context: type })} value={formatDate(issueDate)} />
      )}
      {certificateNo && <DetailRow label={t('fields.certificateNo')} value={certificateNo} />}
      <DetailRow label={t('fields.source')} value={t(`sources.${source}`)} />
    </RowCard>
  );
}
