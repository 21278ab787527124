import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenFrame } from '../../components/Screen';
import { VehicleChooser } from '../../components/VehicleChooser';
import { selectVehicles } from '../../features/Vehicles/vehicleSelectors';
import { OfficerPapers } from './OfficerPapers';
import { useOfficerModeExit } from './useOfficerModeExit';

/** Without `route.params.vehicleId`, it shows the only vehicle or asks for the plate. */
export function OfficerModeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const vehicles = useSelector(selectVehicles);
  const vehicleId = vehicles.length === 1 ? vehicles[0].id : route.params?.vehicleId;
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const exitError = useOfficerModeExit(vehicleId);

  if (vehicle)
    return (
      <OfficerPapers vehicle={vehicle} exitError={exitError} onClose={() => navigation.goBack()} />
    );
  if (vehicles.length === 0) {
    return (
      <Screen title={t('officer.title')}>
        <EmptyState
          icon="car-sport"
          title={t('officer.noVehiclesTitle')}
          message={t('officer.noVehiclesMessage')}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame title={t('officer.choosePlate')}>
      <VehicleChooser onChoose={(id) => navigation.setParams({ vehicleId: id })} />
    </ScreenFrame>
  );
}
