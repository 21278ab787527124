import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** "Page 2 of 5" between previous and next buttons. It draws nothing for a single page. */
export function PageStepper({ pageIndex, pageCount, onChange, color }) {
  const { t } = useTranslation();
  if (pageCount < 2) return null;
  return (
    <View className="flex-row items-center justify-center">
      <IconButton
        icon="chevron-back"
        color={color}
        label={t('pages.previous')}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <AppText variant="label" color={color} aria-live="polite" className="shrink text-center">
        {t('progress.page', { current: pageIndex + 1, total: pageCount })}
      </AppText>
      <IconButton
        icon="chevron-forward"
        color={color}
        label={t('pages.next')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}
