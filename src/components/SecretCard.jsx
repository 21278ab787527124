import { useTranslation } from 'react-i18next';

import { useAdapters } from '../context/AdaptersContext';
import { formatSecret } from '../features/Transfer/secrets';
import { useSuccessToast } from '../hooks/useSuccessToast';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

/** Shows a PIN or a recovery code for the user to write down or copy. */
export function SecretCard({ label, secret, message }) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const showSuccess = useSuccessToast();

  async function copySecret() {
    await sharing.copyText(secret);
    showSuccess(t('common.copied'));
  }

  return (
    <Card>
      <AppText variant="label" color="textMuted" className="text-center">
        {label}
      </AppText>
      <AppText testID="secret" variant="secret" selectable className="px-6 text-center">
        {formatSecret(secret)}
      </AppText>
      <AppText variant="caption" color="textMuted" className="text-center">
        {message}
      </AppText>
      <Button
        variant="secondary"
        isCompact
        icon="copy-outline"
        label={t('common.copy')}
        onPress={copySecret}
      />
    </Card>
  );
}
