import { addDocument } from '../src/features/Documents/documentThunks';
import { unlockVault } from '../src/features/Lock/lockThunks';
import { syncAlertSubscription } from '../src/features/Tickets/alertSubscription';
import { saveLicence, setAlertsOn } from '../src/features/Tickets/ticketThunks';
import { updateVault } from '../src/features/Vault/updateVault';
import { addVehicle } from '../src/features/Vehicles/saveVehicle';
import { getServices, getStore } from '../src/store/getStore';
import { startApp } from '../src/store/startApp';
import { createTestAdapters } from './createTestAdapters';
import { buildDocument, buildLicence, buildPass, buildTicket, buildVehicle } from './factories';
import { stopAllStores, trackStore } from './stores';

/** Starts a new process, with nothing in memory, on `phone`. */
export function createProcess(phone) {
  stopAllStores();
  const adapters = { ...phone };
  const { dispatch, getState } = trackStore(getStore(adapters));
  return {
    phone,
    adapters,
    services: getServices(adapters),
    dispatch,
    getState,
    getRecords: () => getState().records,
  };
}

/** Starts and unlocks the app on `phone`, without its screens. */
export async function launchApp(phone = createTestAdapters()) {
  const app = createProcess(phone);
  await app.dispatch(startApp());
  await app.dispatch(unlockVault());
  return app;
}

/** Adds a vehicle with a document for each of `documents`, and returns its id. */
export async function seedVehicle(app, { documents = [], ...vehicle } = {}) {
  const vehicleId = await app.dispatch(addVehicle(buildVehicle(vehicle)));
  for (const document of documents)
    await app.dispatch(addDocument(buildDocument({ vehicleId, ...document })));
  return vehicleId;
}

/** Launches the app on a new phone that holds one vehicle. */
export async function launchWithVehicle(vehicle) {
  const app = await launchApp();
  return { ...app, vehicleId: await seedVehicle(app, vehicle) };
}

export async function seedPass(app, overrides) {
  const pass = buildPass({ vehicleId: app.vehicleId, ...overrides });
  app.phone.server.setResponse(`DELETE /passes/${pass.serverPassId}`, null, 204);
  await app.dispatch(updateVault((records) => ({ ...records, passes: [...records.passes, pass] })));
  return pass;
}

export async function seedLicence(app, { tickets = [buildTicket()], alertsOn = false } = {}) {
  const { server } = app.phone;
  server.setResponse('POST /tickets/lookup', tickets);
  server.setResponse('PUT /alerts', { lastSuccessfulCheckAt: null });
  server.setResponse('GET /alerts/messages', []);
  await app.dispatch(saveLicence(buildLicence()));
  await app.dispatch(setAlertsOn(alertsOn));
  await app.dispatch(syncAlertSubscription());
}

export const listFileUris = (phone, directory) =>
  [...phone.files.keys()].filter((uri) => uri.startsWith(`file:///${directory}/`));
