import { openPackage } from '../../services/Package/openPackage';
import { AppError } from '../../utils/AppError';
import { MS_PER_MINUTE } from '../../utils/jamaicaTime';
import { selectLockStatus } from '../Lock/lockSlice';
import { selectSettings, updateSettings } from '../Settings/settingsSlice';
import { readPackageContents } from './packageContents';

const MAX_PIN_FAILURE_COUNT = 5;
const PIN_LOCKOUT_MS = 5 * MS_PER_MINUTE;

/** Returns a reader for the cache copy at `uri`, or deletes the copy and rejects. */
export const inspectPackage = (uri) => async (dispatch, getState, services) => {
  try {
    const reader = await openPackage(services, uri);
    if (reader.kind !== 'backup' && selectLockStatus(getState()) === 'unreadable') {
      throw new AppError('package_not_backup', `kind must be backup, received ${reader.kind}`);
    }
    return reader;
  } catch (error) {
    await services.fileSystem.deleteFile(uri);
    throw error;
  }
};

const recordPinFailure =
  () =>
  (dispatch, getState, { clock }) => {
    const pinFailureCount = selectSettings(getState()).pinFailureCount + 1;
    return dispatch(
      updateSettings(
        pinFailureCount < MAX_PIN_FAILURE_COUNT
          ? { pinFailureCount }
          : { pinFailureCount: 0, pinRetryAtMs: clock.getNow().getTime() + PIN_LOCKOUT_MS },
      ),
    );
  };

/** Returns the contents of the package that `reader` opened. `secret` is its PIN or recovery code. */
export const unlockPackage =
  (reader, secret) =>
  async (dispatch, getState, { clock }) => {
    const isTransfer = reader.kind === 'transfer';
    const { pinRetryAtMs } = selectSettings(getState());
    if (isTransfer && clock.getNow().getTime() < pinRetryAtMs) {
      throw new AppError(
        'pin_locked_out',
        `PIN entry is refused until ${new Date(pinRetryAtMs).toISOString()}`,
      );
    }
    try {
      const contents = await readPackageContents(reader, await reader.deriveKey(secret));
      if (isTransfer) await dispatch(updateSettings({ pinFailureCount: 0 }));
      return { ...contents, secret };
    } catch (error) {
      if (error.code === 'transfer_wrong_secret') await dispatch(recordPinFailure());
      throw error;
    }
  };
