import * as SecureStore from 'expo-secure-store';

// `requireAuthentication` is not used: it excludes passcodes, and adding a fingerprint destroys
// the key. The app shows the unlock prompt itself.
export const keyStore = {
  readKey: (name) => SecureStore.getItemAsync(name),
  deleteKey: (name) => SecureStore.deleteItemAsync(name),
  writeKey: (name, value, { isBackgroundReadable }) =>
    SecureStore.setItemAsync(name, value, {
      keychainAccessible: isBackgroundReadable
        ? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
        : SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
};
