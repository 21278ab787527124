// Runs the phone's entry point with its real adapters. Only the native modules are mocked.
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Directory, Paths } from 'expo-file-system';

import { logError } from './src/utils/logError';
import { pressControl, typeText } from './test/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('react-native-quick-crypto', () => ({ ...require('node:crypto'), Buffer }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => {} }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [] }));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: () => {} }) }));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: async () => ({ success: true }),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => {},
  getPermissionsAsync: async () => ({ granted: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: async (name, value) => items.set(name, value),
  };
});
jest.mock('expo-crypto', () => require('node:crypto'));

test("the phone's entry point runs from first launch to a stored vehicle, logging no error", async () => {
  require('./index');
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);

  await pressControl('I understand');
  await pressControl('Not now');
  await pressControl('Add vehicle');
  await typeText('Plate', '1234AB');
  await typeText('Year', '2015');
  await pressControl('Save vehicle');

  expect(screen.getByText('1234 AB')).toBeOnTheScreen();
  expect(new Directory(Paths.document, 'vault').list().map(({ name }) => name)).toEqual([
    'index-2-a',
    'index-2-b',
  ]);
  expect(logError).not.toHaveBeenCalled();
});
