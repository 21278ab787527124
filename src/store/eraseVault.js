import { lockRequested, vaultDetected } from '../features/Lock/lockSlice';
import { authenticateUser } from '../features/Lock/lockThunks';
import { enqueueRevocations } from '../features/Passes/passThunks';
import { updateSettings } from '../features/Settings/settingsSlice';
import { unsubscribeDevice } from '../features/Tickets/alertSubscription';
import { recordsChanged, selectRecords } from '../features/Vault/recordsSlice';
import { syncWidgets } from '../features/Widgets/widgetThunks';
import { i18n } from '../locales/i18n';
import { EMPTY_RECORDS } from '../services/Vault/createVault';

/** Deletes everything but the queued requests that clear the server, and returns to first run. */
export const eraseVault = () => async (dispatch, getState, services) => {
  const { vault, backgroundStore, notifications, temporaryFiles, mutexes } = services;
  await dispatch(authenticateUser(i18n.t('erase.prompt')));
  await dispatch(enqueueRevocations(selectRecords(getState()).passes));
  await dispatch(unsubscribeDevice());

  await vault.eraseStore().catch((error) => {
    // eraseStore has dropped the key, which only an unlock reads again.
    dispatch(lockRequested());
    throw error;
  });
  dispatch(vaultDetected({ hasFiles: false }));
  dispatch(recordsChanged(EMPTY_RECORDS));

  await mutexes.reminders.runExclusive(async () => {
    await notifications.clearNotifications();
    await backgroundStore.resetRecords();
  });
  await dispatch(syncWidgets());
  await temporaryFiles.deleteOwnFiles();
  await temporaryFiles.deleteLibraryFiles();
  await dispatch(updateSettings({ disclaimerAcceptedAt: null, alertsOptIn: false }));
};
