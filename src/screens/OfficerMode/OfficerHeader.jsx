import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LicencePlate } from '../../components/LicencePlate';
import { getDocumentName, getInlineDocumentName } from '../../features/Documents/documentTypes';
import { formatVehicleName, joinDetails } from '../../features/Vehicles/vehicleText';
import { formatExpiry } from '../../utils/formatDates';

const VERDICT_STYLES = {
  valid: { icon: 'checkmark-circle', fillClass: 'bg-officerValid' },
  expired: { icon: 'close-circle', fillClass: 'bg-officerExpired' },
  empty: { icon: 'remove-circle', fillClass: 'bg-darkSurface' },
};
const MIN_REGULAR_SIZE = { width: 375, height: 700 };

export function OfficerHeader({ vehicle, view, shownDocument, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCompact = width < MIN_REGULAR_SIZE.width || height < MIN_REGULAR_SIZE.height;
  const { verdict, expiredDocuments, missingTypes } = view;
  const { icon, fillClass } = VERDICT_STYLES[verdict];

  const listNames = (documents) => documents.map(getInlineDocumentName).join(', ');
  const otherExpiredDocuments = expiredDocuments.filter((document) => document !== shownDocument);
  const lines = [
    shownDocument &&
      t(
        expiredDocuments.includes(shownDocument)
          ? 'officer.documentExpired'
          : 'officer.documentExpires',
        {
          name: getDocumentName(shownDocument),
          date: formatExpiry(shownDocument),
        },
      ),
    otherExpiredDocuments.length > 0 &&
      t('officer.expiredList', { names: listNames(otherExpiredDocuments) }),
    missingTypes.length > 0 &&
      t('officer.missingList', { names: listNames(missingTypes.map((type) => ({ type }))) }),
  ].filter(Boolean);

  return (
    <View
      className={`gap-2 rounded-b-header px-5 pb-4 ${fillClass}`}
      style={{ paddingTop: insets.top + 8 }}
    >
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={isCompact ? 40 : 54} color="white" />
        <AppText
          variant={isCompact ? 'verdictCompact' : 'verdict'}
          color="white"
          role="heading"
          className="flex-1"
        >
          {t(`officer.verdicts.${verdict}`)}
        </AppText>
        <IconButton
          icon="close"
          color="white"
          label={t('officer.close')}
          onPress={onClose}
          className="bg-scrimLight"
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <LicencePlate plate={vehicle.plate} size={isCompact ? 'medium' : 'large'} />
        <View className="max-w-full">
          <AppText variant="officer" color="white" numberOfLines={2}>
            {formatVehicleName(vehicle)}
          </AppText>
          <AppText variant="officerDetail" color="white" numberOfLines={2}>
            {joinDetails(vehicle.year, vehicle.colour)}
          </AppText>
        </View>
      </View>
      <View className="pt-1">
        {lines.map((line) => (
          <AppText key={line} variant="officer" color="white">
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}
