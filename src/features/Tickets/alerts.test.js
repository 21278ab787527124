import { waitFor } from '@testing-library/react-native';

import { FAKE_DEVICE_TOKEN } from '../../../dev/fakePush';
import { buildLicence } from '../../../test/factories';
import { createProcess, launchApp, seedLicence } from '../../../test/launchApp';
import { eraseVault } from '../../store/eraseVault';
import { runBackgroundTask } from '../../store/runUpkeep';
import { sendPendingRequests } from '../Requests/pendingRequests';
import { updateSettings } from '../Settings/settingsSlice';
import { syncAlertSubscription } from './alertSubscription';
import { syncAlertMessages } from './syncAlertMessages';
import { removeLicence, saveLicence, setAlertsOn } from './ticketThunks';

async function launchWithAlerts() {
  const app = await launchApp();
  await seedLicence(app, { alertsOn: true });
  return app;
}

const listAlertIds = (phone) => phone.notifications.state.delivered.map(({ id }) => id);

test('opting in sends the licence and the tickets that are already known', async () => {
  const { phone } = await launchWithAlerts();

  expect(phone.server.listRequests('PUT /alerts').at(-1).body).toEqual({
    alertsOn: true,
    ...buildLicence(),
    knownTicketNos: ['0000104'],
  });
});

test('a lookup without an opt-in subscribes nothing', async () => {
  const app = await launchApp();

  await seedLicence(app);

  expect(app.phone.server.listRequests('PUT /alerts')).toEqual([]);
});

describe('after an opt-in at first run', () => {
  async function lookUpLicence(body, status) {
    const { phone, dispatch } = await launchApp();
    await dispatch(updateSettings({ alertsOptIn: true }));
    phone.server.setResponse('POST /tickets/lookup', body, status);
    await Promise.allSettled([dispatch(saveLicence(buildLicence()))]);
    await Promise.allSettled([dispatch(syncAlertSubscription())]);
    return phone.server.listRequests('PUT /alerts');
  }

  test('a successful lookup subscribes', async () => {
    expect((await lookUpLicence([], 200))[0].body.alertsOn).toBe(true);
  });

  test('a failed lookup does not subscribe', async () => {
    expect(await lookUpLicence({ code: 'licence_not_found' }, 404)).toEqual([]);
  });
});

test('a message alerts once, although its acknowledgement fails and the app restarts', async () => {
  const { phone } = await launchWithAlerts();
  phone.server.setResponse('GET /alerts/messages', [{ id: 'm1' }]);

  await createProcess(phone).dispatch(runBackgroundTask());
  phone.server.setResponse('GET /alerts/messages', [{ id: 'm1' }, { id: 'm2' }]);
  await createProcess(phone).dispatch(runBackgroundTask());

  expect(listAlertIds(phone)).toEqual(['ticket-m1', 'ticket-m2']);
});

test('a message alerts once when two syncs start together', async () => {
  const { phone, dispatch } = await launchWithAlerts();
  phone.server.setResponse('GET /alerts/messages', [{ id: 'm1' }]);
  phone.server.setResponse('DELETE /alerts/messages/m1', null, 204);

  await Promise.all([dispatch(syncAlertMessages()), dispatch(syncAlertMessages())]);

  expect(listAlertIds(phone)).toEqual(['ticket-m1']);
});

test('a message is not acknowledged when its notification fails', async () => {
  const { phone, dispatch } = await launchWithAlerts();
  phone.server.setResponse('GET /alerts/messages', [{ id: 'm1' }]);
  jest.spyOn(phone.notifications, 'presentNotification').mockRejectedValue(new Error('refused'));

  await expect(dispatch(syncAlertMessages())).rejects.toThrow('refused');

  expect(phone.server.listRequests('DELETE /alerts/messages/m1')).toEqual([]);
});

test.each([
  ['opting out', () => setAlertsOn(false)],
  ['removing the licence', removeLicence],
  ['erasing the vault', eraseVault],
])("%s offline deletes the server's copy on reconnect", async (name, createAction) => {
  const { phone, dispatch, getState } = await launchWithAlerts();
  phone.network.setOnline(false);
  await dispatch(createAction());
  await waitFor(() => expect(getState().pendingRequestIds).not.toEqual([]));
  await dispatch(sendPendingRequests());

  phone.network.setOnline(true);
  await createProcess(phone).dispatch(runBackgroundTask());

  expect(phone.server.listRequests('PUT /alerts').at(-1)).toMatchObject({
    headers: { authorization: `Bearer ${FAKE_DEVICE_TOKEN}` },
    body: { alertsOn: false },
  });
});
