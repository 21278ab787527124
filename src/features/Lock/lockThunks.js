import { i18n } from '../../locales/i18n';
import { isUnreadableStoreError } from '../../services/Vault/isUnreadableStoreError';
import { AppError } from '../../utils/AppError';
import { recordsChanged } from '../Vault/recordsSlice';
import { userAuthenticated, vaultFoundUnreadable, vaultUnlocked } from './lockSlice';
import { runSystemScreen } from './runSystemScreen';

/** Shows the phone's own unlock prompt, and rejects unless it succeeds. */
export const authenticateUser =
  (promptMessage) =>
  async (dispatch, getState, { authentication }) => {
    const result = await dispatch(
      runSystemScreen(() => authentication.authenticateUser(promptMessage)),
    );
    if (result === 'cancelled') throw new AppError('cancelled', 'authentication was cancelled');
    if (result === 'failed') throw new AppError('authentication_failed', 'authentication failed');
    // `noScreenLock` passes: removing the screen lock must not cost a driver their papers.
    dispatch(userAuthenticated());
  };

/** Opens the vault after the phone's unlock prompt, and creates it on first run. */
export const unlockVault =
  ({ opensOfficerMode = false } = {}) =>
  async (dispatch, getState, { vault }) => {
    await dispatch(authenticateUser(i18n.t('lock.prompt')));
    try {
      dispatch(recordsChanged(await vault.openStore()));
      dispatch(vaultUnlocked({ opensOfficerMode }));
    } catch (error) {
      if (isUnreadableStoreError(error)) dispatch(vaultFoundUnreadable());
      else if (error instanceof AppError) throw error;
      else throw new AppError('vault_read_failed', error.message, { cause: error });
    }
  };
