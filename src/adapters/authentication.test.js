import * as LocalAuthentication from 'expo-local-authentication';

import { authentication } from './authentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  [{ success: true }, 'SECRET', 'success'],
  [{ success: false, error: 'user_cancel' }, 'SECRET', 'cancelled'],
  [{ success: false, error: 'lockout' }, 'BIOMETRIC_STRONG', 'failed'],
  [{ success: false, error: 'not_enrolled' }, 'SECRET', 'failed'],
  [{ success: false, error: 'not_enrolled' }, 'NONE', 'noScreenLock'],
  [{ success: false, error: 'passcode_not_set' }, 'NONE', 'noScreenLock'],
])('%j at security level %s is %s', async (libraryResult, level, expectedResult) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue(libraryResult);
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(
    LocalAuthentication.SecurityLevel[level],
  );

  expect(await authentication.authenticateUser('Unlock')).toBe(expectedResult);
});

test('keeps the passcode fallback and the default security level', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

  await authentication.authenticateUser('Unlock');

  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    requireConfirmation: false,
  });
});
