import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { LicencePlate } from '../../components/LicencePlate';
import { Screen } from '../../components/Screen';
import { selectGarageSummaries } from '../../features/Documents/documentSelectors';
import { createWidgetContent } from '../../features/Widgets/widgetContent';
import { TextCard } from './TextCard';

function WidgetPreview() {
  const summaries = useSelector(selectGarageSummaries);
  const { title, overview, message, rows } = createWidgetContent(summaries);
  return (
    <Card className="gap-2 p-3.5">
      <AdaptiveRow>
        <AppText variant="bodyStrong" color="accent">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {overview}
        </AppText>
      </AdaptiveRow>
      {Boolean(message) && <AppText className="py-8 text-center">{message}</AppText>}
      {rows.map((row, index) => (
        <AdaptiveRow key={row.plate}>
          <View className="min-w-20 items-start">
            <LicencePlate plate={summaries[index].vehicle.plate} size="small" />
          </View>
          <View className="shrink grow">
            <AppText variant="caption" color="textMuted">
              {row.paper}
            </AppText>
            <AppText variant="label">{row.expiry}</AppText>
          </View>
          <Badge status={row.status} label={row.badge} />
        </AdaptiveRow>
      ))}
    </Card>
  );
}

export function WidgetScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.Widget.title')}>
      <View className="rounded-header bg-header px-3 py-6">
        <WidgetPreview />
      </View>
      <TextCard
        title={t('widget.addTitle')}
        text={t(Platform.OS === 'android' ? 'widget.addAndroid' : 'widget.addIos')}
      />
      <TextCard title={t('widget.privacyTitle')} text={t('widget.privacy')} />
    </Screen>
  );
}
