import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../context/AdaptersContext';
import { selectNow } from '../../features/Clock/clockSlice';
import { selectIsOnline } from '../../features/Device/deviceSlice';
import { selectIsUnlocked } from '../../features/Lock/lockSlice';
import { runSystemScreen } from '../../features/Lock/runSystemScreen';
import { getPassLink, isPassOpen, selectPassById } from '../../features/Passes/passSelectors';
import { refreshPassActivity, removePass, revokePass } from '../../features/Passes/passThunks';
import { formatPlate } from '../../features/Vehicles/plates';
import { selectVehicleById } from '../../features/Vehicles/vehicleSelectors';
import { useRecord } from '../../hooks/useRecord';
import { useTask } from '../../hooks/useTask';
import { formatInstant } from '../../utils/formatDates';
import { logError } from '../../utils/logError';
import { PassTicket } from './PassTicket';

/** Fetches how often the pass was opened, at once and on each clock tick. */
function useActivityRefresh(passId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const canRefresh = useSelector((state) => selectIsOnline(state) && selectIsUnlocked(state));
  const now = useSelector(selectNow);
  useEffect(() => {
    if (isFocused && canRefresh) dispatch(refreshPassActivity(passId)).catch(logError);
  }, [dispatch, passId, isFocused, canRefresh, now]);
}

export function PassScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { viewerUrl, sharing } = useAdapters();
  const pass = useRecord(selectPassById, route.params.passId);
  const { plate } = useRecord(selectVehicleById, pass.vehicleId);
  const task = useTask();
  const link = getPassLink(viewerUrl, pass);
  const isActive = pass.state === 'active';
  useActivityRefresh(pass.id);

  const message = t('passes.shareMessage', {
    plate: formatPlate(plate),
    time: formatInstant(pass.expiresAt),
    link,
  });
  const shareLink = () =>
    task.runTask(() => dispatch(runSystemScreen(() => sharing.shareText(message))));
  const reissuePass = () =>
    navigation.navigate('CreatePass', { vehicleId: pass.vehicleId, reissuedPassId: pass.id });
  const removeFromList = () =>
    task.runTask(async () => {
      await dispatch(removePass(pass.id));
      navigation.goBack();
    });

  const footer = isActive ? (
    <>
      <Button icon="share-outline" label={t('passes.share')} onPress={shareLink} />
      <ConfirmButton
        label={t('passes.revoke')}
        title={t('passes.revokeTitle')}
        message={t('passes.revokeMessage', { name: pass.renterName })}
        confirmLabel={t('passes.revokeConfirm')}
        onConfirm={() => dispatch(revokePass(pass.id))}
      />
    </>
  ) : (
    <>
      <Button icon="refresh" label={t('passes.reissue')} onPress={reissuePass} />
      {!isPassOpen(pass) && (
        <Button variant="secondary" label={t('passes.remove')} onPress={removeFromList} />
      )}
    </>
  );

  return (
    <Screen title={t('passes.title')} footer={footer}>
      <ErrorNotice error={task.error} />
      <PassTicket pass={pass} plate={plate} link={link} />
      {isActive && <Button variant="link" label={t('passes.extend')} onPress={reissuePass} />}
    </Screen>
  );
}
