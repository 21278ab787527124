import { callEndpoint } from '../../services/Api/callEndpoint';
import { enqueueRequests } from '../Requests/pendingRequests';
import { selectRecords } from '../Vault/recordsSlice';
import { updateVault } from '../Vault/updateVault';
import { getLicenceDetails } from './licenceSchema';
import { selectLicence } from './ticketSelectors';

/** Queues the deletion of the server's copy of the licence that `deviceToken` subscribes to. */
export const enqueueOptOut =
  (deviceToken, recordChanges) =>
  (dispatch, getState, { crypto }) => {
    const endpointArguments = {
      authorization: `Bearer ${deviceToken}`,
      alertStateRequest: { alertsOn: false },
    };
    return dispatch(
      enqueueRequests(
        [{ id: crypto.createId(), endpointName: 'updateAlerts', endpointArguments }],
        recordChanges,
      ),
    );
  };

/** Opts this phone out and forgets its token, so that a later opt-in cannot race the opt-out. */
export const unsubscribeDevice =
  () =>
  async (dispatch, getState, { backgroundStore }) => {
    const { deviceToken } = await backgroundStore.readRecords();
    if (deviceToken) await dispatch(enqueueOptOut(deviceToken, { deviceToken: null }));
  };

// The mutex keeps a queued opt-out from overtaking this request.
const subscribeDevice =
  () =>
  (dispatch, getState, { pushService, mutexes }) =>
    mutexes.serverState.runExclusive(async () => {
      const { licence, tickets } = selectRecords(getState());
      if (!licence?.alertsOn) return null;
      const knownTicketNos = tickets.map((ticket) => ticket.ticketNo);
      return dispatch(
        callEndpoint('updateAlerts', {
          authorization: `Bearer ${await pushService.register()}`,
          alertStateRequest: { alertsOn: true, ...getLicenceDetails(licence), knownTicketNos },
        }),
      );
    });

/** Sends the server the alert state that the vault holds. */
export const syncAlertSubscription = () => async (dispatch, getState) => {
  if (!selectLicence(getState())?.alertsOn) {
    await dispatch(unsubscribeDevice());
    return;
  }
  const lastServerCheckAt = (await dispatch(subscribeDevice()))?.lastSuccessfulCheckAt;
  if (!lastServerCheckAt) return;
  await dispatch(
    updateVault((records) =>
      records.licence?.alertsOn && records.licence.lastServerCheckAt !== lastServerCheckAt
        ? { ...records, licence: { ...records.licence, lastServerCheckAt } }
        : records,
    ),
  );
};
