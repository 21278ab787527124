import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ConfirmButton } from '../../components/ConfirmButton';
import { selectVehicleDocuments } from '../../features/Documents/documentSelectors';
import { formatPlate } from '../../features/Vehicles/plates';
import { useSuccessToast } from '../../hooks/useSuccessToast';
import { deleteVehicle } from '../../store/deleteVehicle';

export function DeleteVehicleButton({ vehicle, label }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSuccess = useSuccessToast();
  const documents = useSelector((state) => selectVehicleDocuments(state, vehicle.id));
  const plate = formatPlate(vehicle.plate);

  async function handleDelete() {
    await dispatch(deleteVehicle(vehicle.id));
    showSuccess(t('deleteVehicle.done', { plate }));
    navigation.popToTop();
  }

  return (
    <ConfirmButton
      label={label}
      title={t('deleteVehicle.title', { plate })}
      message={t('deleteVehicle.message', { count: documents.length })}
      confirmLabel={t('common.delete')}
      onConfirm={handleDelete}
    />
  );
}
