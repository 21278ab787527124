import { tickClock } from '../features/Clock/clockSlice';
import { deviceChanged, refreshDeviceState, selectIsOnline } from '../features/Device/deviceSlice';
import {
  appActivated,
  appBackgrounded,
  lockRequested,
  selectCanInterrupt,
  vaultDetected,
} from '../features/Lock/lockSlice';
import {
  receiveFiles,
  receiveOpenedFile,
  receiveSharedFiles,
} from '../features/Routing/incomingFiles';
import { routeDeferred } from '../features/Routing/routingSlice';
import { loadSettings } from '../features/Settings/settingsSlice';
import { WIDGET_URL } from '../features/Widgets/widgetContent';
import { MS_PER_MINUTE } from '../utils/jamaicaTime';
import { logError } from '../utils/logError';
import { runUpkeep } from './runUpkeep';

const handleUrl = (url) => async (dispatch) => {
  if (url === WIDGET_URL) dispatch(lockRequested());
  else if (/^(file|content):/.test(url)) await dispatch(receiveOpenedFile(url));
  else await dispatch(receiveSharedFiles());
};

const handleAppState =
  (appState) =>
  async (dispatch, getState, { clock }) => {
    const nowMs = clock.getNow().getTime();
    if (appState === 'background') dispatch(appBackgrounded({ nowMs }));
    if (appState !== 'active') return;

    dispatch(appActivated({ nowMs }));
    dispatch(tickClock());
    await Promise.all([
      dispatch(refreshDeviceState()),
      dispatch(receiveSharedFiles()),
      dispatch(runUpkeep()),
    ]);
  };

const handleConnectivity = (isOnline) => (dispatch, getState) => {
  if (isOnline === selectIsOnline(getState())) return;
  dispatch(deviceChanged({ isOnline }));
  if (isOnline) dispatch(runUpkeep());
};

/** Deletes the plaintext that a killed process left behind, and receives the launch's files. */
const receiveLaunchFiles =
  () =>
  async (dispatch, getState, { temporaryFiles, pickers, links }) => {
    await temporaryFiles.deleteOwnFiles();
    await dispatch(receiveFiles(await pickers.getPendingPhotoUris()));
    await dispatch(handleUrl(await links.getInitialUrl()));
    await temporaryFiles.deleteLibraryFiles();
  };

/** Decides between first run and the Lock screen. No failure here may keep a driver from either. */
export const startApp =
  () =>
  async (dispatch, getState, { vault, screen, notifications }) => {
    dispatch(tickClock());
    const startupJobs = [
      dispatch(loadSettings()),
      dispatch(refreshDeviceState()),
      screen.hideFromTaskSwitcher(),
      notifications.configureNotifications({ canShowBanner: () => selectCanInterrupt(getState()) }),
    ];
    const launchFiles = dispatch(receiveLaunchFiles()).catch(logError);
    await Promise.all(startupJobs.map((job) => job.catch(logError)));
    // If the directory cannot be listed, the unlock reports the failure and offers a retry.
    dispatch(vaultDetected({ hasFiles: await vault.hasFiles().catch(() => true) }));
    await Promise.all([launchFiles, dispatch(runUpkeep())]);
  };

/** Forwards the phone's events to the store. Returns a function that stops, and locks. */
export const subscribeToDevice =
  () =>
  (dispatch, getState, { appState, network, links, notifications, clock }) => {
    let tickTimer;
    function scheduleTick() {
      tickTimer = setTimeout(
        () => {
          dispatch(tickClock());
          scheduleTick();
        },
        MS_PER_MINUTE - (clock.getNow().getTime() % MS_PER_MINUTE) + 1,
      );
    }
    scheduleTick();

    const unsubscribeFunctions = [
      appState.addListener((state) => dispatch(handleAppState(state)).catch(logError)),
      network.addListener((isOnline) => dispatch(handleConnectivity(isOnline))),
      links.addListener((url) => dispatch(handleUrl(url)).catch(logError)),
      notifications.addTapListener((route) => dispatch(routeDeferred(route))),
    ];
    return () => {
      clearTimeout(tickTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      // Android can destroy the activity and keep this process, and its store, alive.
      dispatch(lockRequested());
    };
  };
