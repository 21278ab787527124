import { createProcess, launchApp, launchWithVehicle, seedPass } from '../../../test/launchApp';
import { deleteVehicle } from '../../store/deleteVehicle';
import { eraseVault } from '../../store/eraseVault';
import { runBackgroundTask } from '../../store/runUpkeep';
import { sendPendingRequests } from '../Requests/pendingRequests';
import { selectPasses } from './passSelectors';
import { revokePass } from './passThunks';

const getPassState = (app) => selectPasses(app.getState())[0].state;

async function launchOfflineWithPass() {
  const app = await launchWithVehicle();
  const pass = await seedPass(app);
  app.phone.network.setOnline(false);
  return { ...app, pass };
}

test('an offline revoke is still pending after a restart', async () => {
  const { phone, dispatch, pass } = await launchOfflineWithPass();

  await dispatch(revokePass(pass.id));
  await dispatch(sendPendingRequests());

  expect(getPassState(await launchApp(phone))).toBe('revoking');
});

test.each([
  ['revoking', ({ pass }) => revokePass(pass.id)],
  ['deleting the vehicle', ({ vehicleId }) => deleteVehicle(vehicleId)],
  ['erasing the vault', () => eraseVault()],
])('after %s offline, the background task revokes the pass once', async (name, createAction) => {
  const app = await launchOfflineWithPass();
  await app.dispatch(createAction(app));
  await app.dispatch(sendPendingRequests());
  const { dispatch } = createProcess(app.phone);
  app.phone.network.setOnline(true);

  await dispatch(runBackgroundTask());
  await dispatch(runBackgroundTask());

  expect(app.phone.server.listRequests('DELETE /passes/pass-1')).toMatchObject([
    { headers: { authorization: 'Bearer owner-secret' } },
  ]);
});

test.each([
  [204, null, 'revoked'],
  [404, { code: 'not_found' }, 'revoked'],
  [429, { code: 'throttled' }, 'revoking'],
  [502, null, 'revoking'],
])('after a %s response %j the pass is %s', async (status, body, expectedState) => {
  const app = await launchWithVehicle();
  const pass = await seedPass(app);
  app.phone.server.setResponse('DELETE /passes/pass-1', body, status);

  await app.dispatch(revokePass(pass.id));
  await app.dispatch(sendPendingRequests());

  expect(getPassState(app)).toBe(expectedState);
});
