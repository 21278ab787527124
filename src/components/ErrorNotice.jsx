import { useTranslation } from 'react-i18next';

import { translateError } from '../locales/translateError';
import { Notice } from './Notice';

const RETRYABLE_CODES = [
  'timeout',
  'server_unreachable',
  'server_error',
  'portal_timeout',
  'portal_unavailable',
];
const FALLBACK_CODES = ['portal_not_configured', 'server_not_configured', 'portal_unavailable'];

/** Shows `error`, if there is one. `fallbackAction` is offered when a portal cannot be used. */
export function ErrorNotice({ error, onRetry, fallbackAction }) {
  const { t } = useTranslation();
  if (!error) return null;

  const actions = [
    onRetry &&
      RETRYABLE_CODES.includes(error.code) && { label: t('common.retry'), onPress: onRetry },
    FALLBACK_CODES.includes(error.code) && fallbackAction,
  ];
  return <Notice tone="error" message={translateError(error)} actions={actions.filter(Boolean)} />;
}
