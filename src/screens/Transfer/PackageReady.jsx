import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SecretCard } from '../../components/SecretCard';
import { TaskButton } from '../../components/TaskButton';
import { sharePackage } from '../../features/Transfer/exportPackage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTask } from '../../hooks/useTask';
import { DeleteVehicleButton } from '../Vehicles/DeleteVehicleButton';

export function PackageReady({ vehicle, uri, pin }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const task = useTask();
  const { runTask } = task;
  useAnnouncement(t('export.readyTitle'));

  useEffect(() => {
    runTask(() => dispatch(sharePackage(uri)));
  }, [runTask, dispatch, uri]);

  const footer = (
    <>
      <TaskButton
        task={task}
        icon="share-outline"
        label={t('export.share')}
        onPress={() => runTask(() => dispatch(sharePackage(uri)))}
      />
      <DeleteVehicleButton vehicle={vehicle} label={t('export.removeSold')} />
      <Button variant="link" label={t('export.keepVehicle')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen title={t('vehicle.actions.ExportPackage')} footer={footer}>
      <EmptyState
        icon="checkmark-circle"
        title={t('export.readyTitle')}
        message={t('export.readyMessage')}
      />
      <SecretCard label={t('fields.pin')} secret={pin} message={t('export.pinDelivery')} />
    </Screen>
  );
}
