import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { LicencePlate } from '../../components/LicencePlate';
import { ValueColumns } from '../../components/ValueColumns';
import { useAppearance } from '../../context/AppearanceContext';
import { isPassOpen } from '../../features/Passes/passSelectors';
import { formatInstant } from '../../utils/formatDates';
import { PassBadge } from './PassBadge';

const MAX_QR_CODE_SIZE = 228;
const QR_CODE_MARGIN_WIDTH = 120;
const PERFORATION_DASH_COUNT = 28;

export const getEndColumn = (pass, t) =>
  isPassOpen(pass)
    ? { label: t('passes.accessEnds'), value: formatInstant(pass.expiresAt) }
    : { label: t('passes.accessEnded'), value: formatInstant(pass.revokedAt ?? pass.expiresAt) };

const Perforation = () => (
  <View className="-mx-8 flex-row items-center justify-between">
    <View className="h-6 w-6 rounded-full bg-background" />
    {Array.from({ length: PERFORATION_DASH_COUNT }, (_, index) => (
      <View key={index} className="h-0.5 w-1.5 bg-switchOff" />
    ))}
    <View className="h-6 w-6 rounded-full bg-background" />
  </View>
);

export function PassTicket({ pass, plate, link }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { width } = useWindowDimensions();
  const openedText = t('passes.openedCount', {
    count: pass.viewCount,
    context: pass.viewCount === 2 ? 'twice' : undefined,
  });
  const columns = [getEndColumn(pass, t), { label: t('passes.opened'), value: openedText }];

  return (
    <View className="gap-3 rounded-header bg-passFill p-5">
      <AdaptiveRow>
        <LicencePlate plate={plate} />
        <PassBadge state={pass.state} />
      </AdaptiveRow>
      <ValueColumns
        labelColor="onDarkMuted"
        valueVariant="subtitle"
        columns={[{ label: t('passes.renter'), value: pass.renterName, color: 'onDark' }]}
      />
      <ValueColumns
        labelColor="onDarkMuted"
        columns={columns.map((column) => ({ ...column, color: 'onDark' }))}
      />
      {pass.lastViewedAt && (
        <AppText variant="caption" color="onDarkMuted">
          {t('passes.lastOpened', { time: formatInstant(pass.lastViewedAt) })}
        </AppText>
      )}
      <Perforation />
      {pass.state === 'active' && (
        <View
          accessible
          role="img"
          aria-label={t('passes.qrCode')}
          className="self-center rounded-card bg-white p-5"
        >
          <QRCode
            value={link}
            size={Math.min(MAX_QR_CODE_SIZE, width - QR_CODE_MARGIN_WIDTH)}
            color={colors.onBrand}
            backgroundColor={colors.white}
          />
        </View>
      )}
      <AppText variant="caption" color="onDarkMuted" className="text-center">
        {t(`passes.captions.${pass.state}`, { count: pass.documentIds.length })}
      </AppText>
    </View>
  );
}
