import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { officerModeToggled } from '../../features/Lock/lockSlice';
import { authenticateUser } from '../../features/Lock/lockThunks';
import { selectSettings } from '../../features/Settings/settingsSlice';
import { useTask } from '../../hooks/useTask';

/**
 * Holds back interruptions while Officer Mode is mounted. Going back, by any button, asks for the
 * phone's unlock and then opens the detail of `vehicleId`. Returns the error of a failed unlock.
 */
export function useOfficerModeExit(vehicleId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { officerExitLockOn } = useSelector(selectSettings);
  const task = useTask();

  useEffect(() => {
    dispatch(officerModeToggled(true));
    return () => {
      dispatch(officerModeToggled(false));
    };
  }, [dispatch]);

  async function exitOfficerMode(backAction) {
    if (officerExitLockOn) await dispatch(authenticateUser(t('officer.exitPrompt')));
    const previousRoute = navigation.getState().routes.at(-2);
    if (vehicleId && previousRoute.name === 'Tabs')
      navigation.replace('VehicleDetail', { vehicleId });
    else navigation.dispatch(backAction);
  }

  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else task.runTask(() => exitOfficerMode(action));
  });
  return task.error;
}
