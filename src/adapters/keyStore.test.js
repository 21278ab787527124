import { setItemAsync } from 'expo-secure-store';

import { keyStore } from './keyStore';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'when unlocked',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
}));

test.each([
  [false, 'when unlocked'],
  [true, 'after first unlock'],
])(
  'with isBackgroundReadable %s, a key is readable %s and not bound to biometrics',
  async (isBackgroundReadable, keychainAccessible) => {
    await keyStore.writeKey('criss.vault', 'abcd', { isBackgroundReadable });

    expect(setItemAsync).toHaveBeenCalledWith('criss.vault', 'abcd', { keychainAccessible });
  },
);
