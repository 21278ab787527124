import { addEventListener, configure } from '@react-native-community/netinfo';

export const network = {
  /** Calls `listener(isOnline)` now and on each change. An unknown state counts as online. */
  addListener(listener) {
    // The library's reachability check would poll a third party's server.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
