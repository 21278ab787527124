import * as LocalAuthentication from 'expo-local-authentication';

const CANCEL_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

// isEnrolledAsync ignores PINs and passcodes.
const hasScreenLock = async () =>
  (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE;

export const authentication = {
  hasScreenLock,

  /** @returns {Promise<'success' | 'cancelled' | 'failed' | 'noScreenLock'>} */
  async authenticateUser(promptMessage) {
    const { success, error } = await LocalAuthentication.authenticateAsync({
      promptMessage,
      requireConfirmation: false,
    });
    if (success) return 'success';
    if (CANCEL_ERRORS.includes(error)) return 'cancelled';
    return (await hasScreenLock()) ? 'failed' : 'noScreenLock';
  },
};
