import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { checkDocumentIntegrity } from '../../features/Documents/documentFiles';
import { useThunkResult } from '../../hooks/useThunkResult';

export function IntegrityNotice({ document }) {
  const { t } = useTranslation();
  const { result, error } = useThunkResult(checkDocumentIntegrity, document);

  if (error) return <ErrorNotice error={error} />;
  if (result === 'altered')
    return (
      <Notice tone="error" title={t('integrity.altered')} message={t('integrity.alteredMessage')} />
    );
  if (result === 'intact')
    return <Notice tone="success" icon="shield-checkmark" title={t('integrity.intact')} />;
  return <Notice icon="shield-outline" title={t('integrity.checking')} />;
}
