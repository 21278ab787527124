import { getJamaicaDate } from '../../utils/jamaicaTime';
import { selectRecords } from '../Vault/recordsSlice';
import { updateVault } from '../Vault/updateVault';
import { exportPackage } from './exportPackage';
import { createRecoveryCode } from './secrets';

export const selectBackupState = (state) => state.records.backup;

export function selectIsBackupSuggested(state) {
  const { documents, papersRevision, backup } = selectRecords(state);
  return (
    documents.length > 0 &&
    papersRevision > Math.max(backup.savedRevision, backup.dismissedRevision)
  );
}

const updateBackupState = (changes) =>
  updateVault((records) => ({ ...records, backup: { ...records.backup, ...changes } }));

/** Writes and verifies a backup file. Returns `{uri, recoveryCode, papersRevision}`. */
export const createBackup =
  (options) =>
  async (dispatch, getState, { crypto, clock, backgroundStore }) => {
    if (!selectBackupState(getState()).recoveryCode) {
      await dispatch(updateBackupState({ recoveryCode: createRecoveryCode(crypto) }));
    }
    const { deviceToken } = await backgroundStore.readRecords();
    const { backup, papersRevision, ...records } = selectRecords(getState());
    const fileName = `criss-backup-${getJamaicaDate(clock.getNow())}.criss`;
    const uri = await dispatch(
      exportPackage(
        {
          kind: 'backup',
          fileName,
          secret: backup.recoveryCode,
          manifest: { ...records, deviceToken },
        },
        options,
      ),
    );
    return { uri, recoveryCode: backup.recoveryCode, papersRevision };
  };

/** Records that the user has the backup of `papersRevision`, and its code, off this phone. */
export const confirmBackupSaved =
  ({ papersRevision }) =>
  (dispatch, getState, { clock }) =>
    dispatch(
      updateBackupState({ savedRevision: papersRevision, savedAt: clock.getNow().toISOString() }),
    );

export const dismissBackupSuggestion = () => (dispatch, getState) =>
  dispatch(updateBackupState({ dismissedRevision: selectRecords(getState()).papersRevision }));
