import { createBackup } from '../src/features/Transfer/backupThunks';
import { exportVehicle } from '../src/features/Transfer/exportPackage';
import { inspectPackage, unlockPackage } from '../src/features/Transfer/unlockPackage';
import { listFileIds } from '../src/services/Vault/createVault';

export const TASK_OPTIONS = { onProgress: () => {} };

/** Returns `{bytes, secret}` for a sale package of the first vehicle. */
export async function exportSalePackage(
  app,
  documentIds = app.getRecords().documents.map(({ id }) => id),
) {
  const vehicleId = app.getRecords().vehicles[0].id;
  const uri = await app.dispatch(
    exportVehicle({ vehicleId, documentIds, pin: '482913' }, TASK_OPTIONS),
  );
  return { bytes: app.phone.files.get(uri), secret: '482913' };
}

export async function exportBackup(app) {
  const { uri, recoveryCode } = await app.dispatch(createBackup(TASK_OPTIONS));
  return { bytes: app.phone.files.get(uri), secret: recoveryCode };
}

/** Picks a package on the phone of `app`, and returns its unlocked contents. */
export async function pickPackage(app, { bytes, secret }) {
  const uri = 'file:///cache/DocumentPicker/picked.criss';
  app.phone.files.set(uri, bytes);
  return app.dispatch(unlockPackage(await app.dispatch(inspectPackage(uri)), secret));
}

/** Returns the decrypted content of every file in the vault, as hex. */
export const readAllFiles = ({ services, getRecords }) =>
  Promise.all(
    listFileIds(getRecords()).map(async (id) =>
      Buffer.from(await services.vault.readFile(id)).toString('hex'),
    ),
  );
