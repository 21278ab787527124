import AsyncStorage from '@react-native-async-storage/async-storage';

const SETTINGS_KEY = 'criss.settings';

// AsyncStorage is unencrypted, so it holds only settings.
export const preferences = {
  readSettings: async () => JSON.parse(await AsyncStorage.getItem(SETTINGS_KEY)),
  writeSettings: (settings) => AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
};
