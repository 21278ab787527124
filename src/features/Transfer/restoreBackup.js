import { listFileIds } from '../../services/Vault/createVault';
import { selectLockStatus, vaultUnlocked } from '../Lock/lockSlice';
import { enqueueRevocations } from '../Passes/passThunks';
import { enqueueOptOut } from '../Tickets/alertSubscription';
import { selectLicence } from '../Tickets/ticketSelectors';
import { updateVault } from '../Vault/updateVault';
import { copyDocuments } from './copyDocuments';
import { verifyPackageFiles } from './packageContents';
import { planRestore } from './planRestore';

function getRestoredBackupState(records, { secret, manifest }) {
  const backup = { ...records.backup, recoveryCode: records.backup.recoveryCode ?? secret };
  // An empty garage now holds exactly what the backup holds.
  return records.vehicles.length === 0
    ? { ...backup, savedRevision: records.papersRevision + 1, savedAt: manifest.createdAt }
    : backup;
}

const insertMissingRecords = (contents, { fileSystem, crypto }, options) =>
  updateVault(async (records, writeFile) => {
    const plan = planRestore(records, contents.manifest);
    const usedFileIds = new Set(listFileIds(records));
    const getFileId = ({ id }) => (usedFileIds.has(id) ? crypto.createId() : id);
    const documents = await copyDocuments(
      fileSystem,
      { contents, documents: plan.documents, writeFile, getFileId },
      options,
    );
    const { licence, tickets } = records.licence ? records : contents.manifest;
    return {
      ...records,
      vehicles: [...records.vehicles, ...plan.vehicles],
      documents: [...records.documents, ...documents],
      passes: [...records.passes, ...plan.passes],
      licence,
      tickets,
      backup: getRestoredBackupState(records, contents),
    };
  });

/** Opts out the phone that made the backup, if this phone now watches the same licence. */
const unsubscribePreviousDevice =
  (manifest) =>
  async (dispatch, getState, { backgroundStore }) => {
    const licence = selectLicence(getState());
    const { deviceToken } = await backgroundStore.readRecords();
    const isWatchedHere = licence?.alertsOn && licence.licenceNo === manifest.licence?.licenceNo;
    if (isWatchedHere && manifest.deviceToken && manifest.deviceToken !== deviceToken) {
      await dispatch(enqueueOptOut(manifest.deviceToken));
    }
  };

/** Inserts what the vault lacks from a backup's `contents`. Local records win. */
export const restoreBackup = (contents, options) => async (dispatch, getState, services) => {
  const isVaultUnreadable = selectLockStatus(getState()) === 'unreadable';
  if (isVaultUnreadable) {
    await verifyPackageFiles(services.crypto, contents, options);
    await services.vault.renameUnreadableStore();
    await services.vault.openStore();
  }
  await dispatch(insertMissingRecords(contents, services, options));
  if (isVaultUnreadable) dispatch(vaultUnlocked());

  // The previous phone may have been lost before it sent its queued revocations.
  await dispatch(enqueueRevocations(contents.manifest.passes.filter((pass) => pass.revokedAt)));
  await dispatch(unsubscribePreviousDevice(contents.manifest));
};
