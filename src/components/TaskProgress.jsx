import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

/** Shows a pending `task` from `useTask`. `unit` is what its progress counts: `page` or `file`. */
export function TaskProgress({ task, label, unit = 'page' }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { current, total } = task.progress ?? {};
  useAnnouncement(label);

  return (
    <Card>
      <AdaptiveRow>
        <View className="max-w-full shrink flex-row items-center gap-3">
          <ActivityIndicator color={colors.accent} aria-label={label} />
          <View className="shrink">
            <AppText variant="bodyStrong">{label}</AppText>
            {total > 1 && (
              <AppText variant="caption" color="textMuted">
                {t(`progress.${unit}`, { current, total })}
              </AppText>
            )}
          </View>
        </View>
        <Button
          variant="secondary"
          isCompact
          label={t('common.cancel')}
          onPress={task.cancelTask}
        />
      </AdaptiveRow>
      {total > 1 && (
        <View className="h-1.5 rounded-full bg-surfaceMuted">
          <View
            className="h-1.5 rounded-full bg-accent"
            style={{ width: `${(current / total) * 100}%` }}
          />
        </View>
      )}
    </Card>
  );
}
