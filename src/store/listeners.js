import { createListenerMiddleware } from '@reduxjs/toolkit';

import { selectIsOnline, selectNotificationPermission } from '../features/Device/deviceSlice';
import {
  appBackgrounded,
  selectCanInterrupt,
  selectIsInBackground,
  selectIsUnlocked,
} from '../features/Lock/lockSlice';
import { syncReminders } from '../features/Reminders/syncReminders';
import { selectPendingRequestIds, sendPendingRequests } from '../features/Requests/pendingRequests';
import { syncAlertSubscription } from '../features/Tickets/alertSubscription';
import { syncAlertMessages, ticketAlertShown } from '../features/Tickets/syncAlertMessages';
import { refreshTickets } from '../features/Tickets/ticketThunks';
import { syncWidgets } from '../features/Widgets/widgetThunks';
import { logError } from '../utils/logError';

// Lets the screen that follows an unlock or a save draw first.
const SYNC_DELAY_MS = 400;

const selectAlertsOn = (state) => state.records.licence?.alertsOn;

/** Returns a listener predicate that is true when the result of any of `selectors` changes. */
const matchChanges =
  (...selectors) =>
  (action, state, previousState) =>
    selectors.some((select) => select(state) !== select(previousState));

const keyListener = {
  predicate: (action, state, previousState) =>
    selectIsUnlocked(previousState) && !selectIsUnlocked(state),
  effect: (action, { extra }) => extra.vault.lockStore(),
};

const remindersAndWidgetsListener = {
  predicate: matchChanges(
    selectCanInterrupt,
    selectNotificationPermission,
    (state) => state.records.papersRevision,
    (state) => state.settings.remindersOn,
  ),
  async effect(action, { dispatch, getState, cancelActiveListeners, condition }) {
    cancelActiveListeners();
    // Timers stop in the background, so leaving the app ends the delay.
    if (!selectIsInBackground(getState())) await condition(appBackgrounded.match, SYNC_DELAY_MS);
    // A fleet's sync would delay the Lock screen and Officer Mode. It runs when they close.
    if (!selectCanInterrupt(getState())) return;
    await Promise.all([dispatch(syncReminders()), dispatch(syncWidgets())]);
  },
};

// Sends a request when it is queued, and retries on each clock tick.
const pendingRequestsListener = {
  predicate(action, state, previousState) {
    const pendingCount = selectPendingRequestIds(state).length;
    const hasQueueGrown = pendingCount > selectPendingRequestIds(previousState).length;
    return (
      selectIsOnline(state) &&
      (hasQueueGrown || (pendingCount > 0 && state.clock !== previousState.clock))
    );
  },
  effect: (action, { dispatch }) => dispatch(sendPendingRequests()),
};

const alertsListener = {
  predicate: matchChanges(
    selectIsUnlocked,
    selectIsOnline,
    selectAlertsOn,
    (state) => state.records.tickets,
  ),
  async effect(action, { dispatch, getState, extra, cancelActiveListeners, pause, condition }) {
    cancelActiveListeners();
    if (!selectIsUnlocked(getState())) return;
    await pause(dispatch(syncAlertSubscription()).catch(logError));
    if (!selectAlertsOn(getState()) || !selectIsOnline(getState())) return;

    const stopListening = extra.pushService.onMessage(() =>
      dispatch(syncAlertMessages()).catch(logError),
    );
    try {
      await condition((nextAction, state) => !selectIsUnlocked(state));
    } finally {
      stopListening();
    }
  },
};

const ticketRefreshListener = {
  actionCreator: ticketAlertShown,
  effect: (action, { dispatch }) => dispatch(refreshTickets()),
};

export function createListeners(services) {
  const { middleware, startListening } = createListenerMiddleware({
    extra: services,
    onError: logError,
  });
  for (const listener of [
    keyListener,
    remindersAndWidgetsListener,
    pendingRequestsListener,
    alertsListener,
    ticketRefreshListener,
  ]) {
    startListening(listener);
  }
  return middleware;
}
