import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useAdapters } from '../../context/AdaptersContext';
import { refreshDeviceState, selectHasScreenLock } from '../../features/Device/deviceSlice';
import { requestNotificationPermission } from '../../features/Device/requestNotificationPermission';
import { unlockVault } from '../../features/Lock/lockThunks';
import { updateSettings } from '../../features/Settings/settingsSlice';
import { useTask } from '../../hooks/useTask';

function ScreenLockRequired() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Screen
      title={t('welcome.setupTitle')}
      hasBackButton={false}
      footer={
        <Button label={t('screenLock.checkAgain')} onPress={() => dispatch(refreshDeviceState())} />
      }
    >
      <EmptyState
        icon="lock-closed"
        title={t('screenLock.requiredTitle')}
        message={t('screenLock.requiredMessage')}
      />
    </Screen>
  );
}

/** Asks about notifications and ticket alerts, then creates the vault. */
export function SetupStep() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clock } = useAdapters();
  const hasScreenLock = useSelector(selectHasScreenLock);
  const [alertsOptIn, setAlertsOptIn] = useState(false);
  const task = useTask();

  const finishSetup = ({ requestsPermission }) =>
    task.runTask(async () => {
      if (requestsPermission) await dispatch(requestNotificationPermission());
      await dispatch(
        updateSettings({ alertsOptIn, disclaimerAcceptedAt: clock.getNow().toISOString() }),
      );
      await dispatch(unlockVault());
    });

  if (!hasScreenLock) return <ScreenLockRequired />;
  const footer = (
    <>
      <ErrorNotice error={task.error} />
      <Button
        label={t('welcome.allowNotifications')}
        isPending={task.isPending}
        onPress={() => finishSetup({ requestsPermission: true })}
      />
      <Button
        variant="link"
        label={t('common.notNow')}
        onPress={() => finishSetup({ requestsPermission: false })}
      />
    </>
  );
  return (
    <Screen title={t('welcome.setupTitle')} hasBackButton={false} footer={footer}>
      <EmptyState
        icon="notifications"
        title={t('welcome.remindersTitle')}
        message={t('welcome.remindersMessage')}
      />
      <RowCard>
        <SwitchRow
          title={t('alerts.title')}
          subtitle={t('welcome.alertsStart')}
          isOn={alertsOptIn}
          onChange={setAlertsOptIn}
        />
        <AppText variant="caption" color="textMuted" className="py-3">
          {t('alerts.storage')}
        </AppText>
      </RowCard>
    </Screen>
  );
}
