import { callEndpoint } from '../../services/Api/callEndpoint';
import { selectSettings, updateSettings } from '../Settings/settingsSlice';
import { updateVault } from '../Vault/updateVault';
import { getLicenceDetails } from './licenceSchema';
import { selectLicence } from './ticketSelectors';

const createAlertState = (alertsOn, alertsChangedAt) => ({
  alertsOn,
  alertsChangedAt,
  lastServerCheckAt: null,
});

const lookUpTickets = (licence, signal) =>
  callEndpoint('lookupTickets', { licenceRequest: getLicenceDetails(licence) }, { signal });

function storeLookup(records, licence, tickets, checkedAt) {
  const firstSeenTimes = new Map(
    records.tickets.map((ticket) => [ticket.ticketNo, ticket.firstSeenAt]),
  );
  return {
    ...records,
    licence: { ...licence, lastCheckedAt: checkedAt },
    tickets: tickets.map((ticket) => ({
      ...ticket,
      firstSeenAt: firstSeenTimes.get(ticket.ticketNo) ?? checkedAt,
    })),
  };
}

/** Looks up `details`, and stores them with their tickets only if the lookup succeeds. */
export const saveLicence =
  (details, { signal } = {}) =>
  async (dispatch, getState, { clock }) => {
    const tickets = await dispatch(lookUpTickets(details, signal));
    const checkedAt = clock.getNow().toISOString();
    await dispatch(
      updateVault((records) => {
        const alertsOn = records.licence?.alertsOn ?? selectSettings(getState()).alertsOptIn;
        const isSameLicence = records.licence?.licenceNo === details.licenceNo;
        const previous = isSameLicence ? records.licence : createAlertState(alertsOn, checkedAt);
        return storeLookup(records, { ...previous, ...details }, tickets, checkedAt);
      }),
    );
  };

export const refreshTickets =
  () =>
  async (dispatch, getState, { clock }) => {
    const licence = selectLicence(getState());
    if (!licence) return;
    const tickets = await dispatch(lookUpTickets(licence));
    const checkedAt = clock.getNow().toISOString();
    await dispatch(
      updateVault((records) =>
        // The licence may have been removed or replaced during the request.
        records.licence?.licenceNo === licence.licenceNo
          ? storeLookup(records, records.licence, tickets, checkedAt)
          : records,
      ),
    );
  };

export const setAlertsOn =
  (alertsOn) =>
  (dispatch, getState, { clock }) =>
    dispatch(
      updateVault((records) => ({
        ...records,
        licence: {
          ...records.licence,
          ...createAlertState(alertsOn, clock.getNow().toISOString()),
        },
      })),
    );

export const removeLicence = () => async (dispatch) => {
  await dispatch(updateVault((records) => ({ ...records, licence: null, tickets: [] })));
  await dispatch(updateSettings({ alertsOptIn: false }));
};
