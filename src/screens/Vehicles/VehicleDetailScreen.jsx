import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroOverlap, HeroScreen } from '../../components/HeroScreen';
import { IconButton } from '../../components/IconButton';
import { LicencePlate } from '../../components/LicencePlate';
import { ListRow } from '../../components/ListRow';
import { BackButton, ScrollContent } from '../../components/Screen';
import { selectEarlierDocuments } from '../../features/Documents/documentSelectors';
import { selectVehicleById } from '../../features/Vehicles/vehicleSelectors';
import { formatVehicleName, joinDetails } from '../../features/Vehicles/vehicleText';
import { useRecord } from '../../hooks/useRecord';
import { PapersCard } from './PapersCard';
import { VehicleActions } from './VehicleActions';

export function VehicleDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const vehicle = useRecord(selectVehicleById, vehicleId);
  const earlierCount = useSelector((state) => selectEarlierDocuments(state, vehicleId).length);
  const openScreen = (name) => navigation.navigate(name, { vehicleId });

  const heroContent = (
    <View className="items-start pb-4">
      <LicencePlate plate={vehicle.plate} size="large" />
      <AppText variant="subtitle" color="onHeader" role="heading" className="max-w-full pt-2.5">
        {formatVehicleName(vehicle)}
      </AppText>
      <AppText color="onHeader" className="max-w-full">
        {joinDetails(vehicle.year, vehicle.colour, vehicle.chassisNo)}
      </AppText>
    </View>
  );

  return (
    <HeroScreen
      hasOverlap
      leading={<BackButton color="onHeader" />}
      action={
        <IconButton
          icon="create-outline"
          color="onHeader"
          label={t('vehicle.edit')}
          onPress={() => openScreen('EditVehicle')}
        />
      }
    >
      <ScrollContent
        footer={
          <Button
            icon="shield-checkmark"
            label={t('officer.title')}
            onPress={() => openScreen('OfficerMode')}
          />
        }
      >
        <HeroOverlap heroContent={heroContent}>
          <PapersCard vehicleId={vehicleId} />
        </HeroOverlap>
        <VehicleActions onOpen={openScreen} />
        {earlierCount > 0 && (
          <View className="px-1">
            <ListRow
              color="textMuted"
              title={t('vehicle.earlierCount', { total: earlierCount })}
              onPress={() => openScreen('EarlierDocuments')}
            />
          </View>
        )}
      </ScrollContent>
    </HeroScreen>
  );
}
