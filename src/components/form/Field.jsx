import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import * as limits from '../../constants/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Badge } from '../Badge';

/** A label, a control and its hint or `error`, whose message is a translation key. */
export function Field({ label, hint, error, isSuggested, children }) {
  const { t } = useTranslation();
  const errorText = error && t(error.message, { limits });
  useAnnouncement(errorText);

  return (
    <View className="gap-1.5">
      <View className="min-h-[26px] flex-row flex-wrap content-end items-end justify-between gap-1">
        <AppText variant="label">{label}</AppText>
        {isSuggested && <Badge status="valid" icon="scan" label={t('form.suggested')} />}
      </View>
      {children}
      {errorText && (
        <AppText variant="label" color="danger" role="alert">
          {errorText}
        </AppText>
      )}
      {hint && !errorText && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
