import { syncReminders } from '../features/Reminders/syncReminders';
import { sendPendingRequests } from '../features/Requests/pendingRequests';
import { loadSettings } from '../features/Settings/settingsSlice';
import { syncAlertMessages } from '../features/Tickets/syncAlertMessages';
import { logError } from '../utils/logError';

/** Runs the jobs that need no unlock: on launch, on return, on reconnect and in the background. */
export const runUpkeep = () => (dispatch) =>
  Promise.all(
    [syncReminders(), sendPendingRequests(), syncAlertMessages()].map((job) =>
      dispatch(job).catch(logError),
    ),
  );

export const runBackgroundTask = () => async (dispatch) => {
  await dispatch(loadSettings());
  await dispatch(runUpkeep());
};
