import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Totals } from '../../components/Totals';
import { Touchable } from '../../components/Touchable';
import { selectGaragePapers } from '../../features/Documents/documentSelectors';
import { getInlineDocumentName } from '../../features/Documents/documentTypes';
import { countPapers } from '../../features/Documents/vehicleSummary';
import { formatPlate } from '../../features/Vehicles/plates';
import { formatDate, formatDayAndMonth } from '../../utils/formatDates';

function NextExpiry({ vehicle, paper: { status, tracked } }) {
  const { t } = useTranslation();
  const isNear = ['amber', 'urgent'].includes(status);
  const date = isNear ? formatDayAndMonth(tracked.expiryDate) : formatDate(tracked.expiryDate);
  return (
    <>
      <Icon name="notifications" size={17} color={status === 'valid' ? 'accent' : 'urgentText'} />
      <AppText variant="caption" className="flex-1">
        <AppText variant="label">
          {t(status === 'expired' ? 'garage.expiredPrefix' : 'garage.nextPrefix')}
        </AppText>
        {` ${formatPlate(vehicle.plate)} ${getInlineDocumentName(tracked)}, ${date}`}
      </AppText>
    </>
  );
}

export function OverviewCard({ summaries }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [nextRow] = useSelector(selectGaragePapers).dated;
  const { validCount, attentionCount } = countPapers(summaries);
  const totals = [
    {
      value: validCount,
      label: t('garage.validDocuments', { count: validCount }),
      color: 'accent',
    },
    {
      value: attentionCount,
      label: t('garage.needAttention', { count: attentionCount }),
      color: attentionCount > 0 ? 'urgentText' : 'textMuted',
    },
  ];

  return (
    <Card className="">
      <Touchable
        accessibilityHint={t('garage.overviewHint')}
        onPress={() => navigation.navigate('AllDocuments')}
        className="gap-3 p-4"
      >
        <Totals totals={totals} />
        <Divider />
        <View className="flex-row items-center gap-2">
          {nextRow ? (
            <NextExpiry {...nextRow} />
          ) : (
            <AppText variant="label" className="flex-1">
              {t('garage.seeMissing')}
            </AppText>
          )}
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </View>
      </Touchable>
    </Card>
  );
}
