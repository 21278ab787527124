import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenFrame } from '../../components/Screen';
import { VehicleChooser } from '../../components/VehicleChooser';
import { selectLiveDocuments } from '../../features/Documents/documentSelectors';
import { selectVehicles } from '../../features/Vehicles/vehicleSelectors';
import { PassForm } from './PassForm';

export function CreatePassScreen({ navigation, route }) {
  const { t } = useTranslation();
  const vehicles = useSelector(selectVehicles);
  const [vehicleId, setVehicleId] = useState(
    vehicles.length === 1 ? vehicles[0].id : route.params?.vehicleId,
  );
  const documents = useSelector((state) => selectLiveDocuments(state, vehicleId));
  const vehicle = vehicles.find(({ id }) => id === vehicleId);

  if (documents.length > 0)
    return (
      <PassForm
        vehicle={vehicle}
        documents={documents}
        reissuedPassId={route.params?.reissuedPassId}
      />
    );
  if (!vehicle && vehicles.length > 0) {
    return (
      <ScreenFrame title={t('common.chooseVehicle')}>
        <VehicleChooser onChoose={setVehicleId} />
      </ScreenFrame>
    );
  }

  const footer = vehicle ? (
    <Button
      label={t('vehicle.actions.AddDocument')}
      onPress={() => navigation.replace('AddDocument', { vehicleId })}
    />
  ) : (
    <Button label={t('garage.addVehicle')} onPress={() => navigation.replace('AddVehicle')} />
  );
  return (
    <Screen title={t('passes.new')} footer={footer}>
      <EmptyState
        icon="documents"
        title={t('passForm.noPapersTitle')}
        message={t('passForm.noPapersMessage')}
      />
    </Screen>
  );
}
