import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import { DiscardGuard, SAVED_BACK_ACTION } from '../../components/DiscardGuard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/Screen';
import { selectNow } from '../../features/Clock/clockSlice';
import { editVehicle } from '../../features/Vehicles/saveVehicle';
import { createVehicleSchema } from '../../features/Vehicles/vehicleSchema';
import { selectPlates, selectVehicleById } from '../../features/Vehicles/vehicleSelectors';
import { useRecord } from '../../hooks/useRecord';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { useTask } from '../../hooks/useTask';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { DeleteVehicleButton } from './DeleteVehicleButton';
import { createVehicleFormValues, VehicleFields } from './VehicleFields';

export function EditVehicleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSuccess = useSuccessToast();
  const task = useTask();
  const vehicle = useRecord(selectVehicleById, route.params.vehicleId);
  const takenPlates = useSelector(selectPlates).filter((plate) => plate !== vehicle.plate);
  const schema = z.object({
    vehicle: createVehicleSchema({ takenPlates, now: useSelector(selectNow) }),
  });
  const form = useValidatedForm(schema, {
    defaultValues: { vehicle: createVehicleFormValues(vehicle) },
  });

  async function saveVehicle(values) {
    await dispatch(editVehicle(vehicle.id, values.vehicle));
    showSuccess(t('common.changesSaved'));
    navigation.dispatch(SAVED_BACK_ACTION);
  }

  return (
    <Screen
      title={t('vehicle.edit')}
      footer={
        <SubmitButton
          form={form}
          task={task}
          label={t('common.saveChanges')}
          onSubmit={saveVehicle}
        />
      }
    >
      <DiscardGuard isDirty={form.formState.isDirty} />
      <VehicleFields form={form} />
      <View className="pt-3">
        <DeleteVehicleButton vehicle={vehicle} label={t('deleteVehicle.open')} />
      </View>
    </Screen>
  );
}
