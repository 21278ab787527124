import { addEventListener, configure } from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online: %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  network.addListener(listener);

  addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('turns off the third-party reachability check', () => {
  network.addListener(() => {});

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
