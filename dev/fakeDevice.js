import { createEmitter } from './createEmitter';
import { createFakeNotifications } from './fakeNotifications';

function createFakeAuthentication() {
  const state = { result: 'success', promptCount: 0 };
  return {
    state,
    hasScreenLock: async () => state.result !== 'noScreenLock',
    async authenticateUser() {
      state.promptCount += 1;
      return state.result;
    },
  };
}

function createFakeNetwork() {
  const changes = createEmitter();
  let isOnline = true;
  return {
    addListener(listener) {
      listener(isOnline);
      return changes.addListener(listener);
    },
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      return changes.emitEvent(value);
    },
  };
}

function createFakeScreen() {
  const state = {
    captureKeys: new Set(),
    awakeTags: new Set(),
    isBright: false,
    isHiddenFromSwitcher: false,
  };
  return {
    state,
    preventCapture: async (key) => state.captureKeys.add(key),
    allowCapture: async (key) => state.captureKeys.delete(key),
    preventSleep: async (tag) => state.awakeTags.add(tag),
    allowSleep: async (tag) => state.awakeTags.delete(tag),
    maximizeBrightness: async () => Object.assign(state, { isBright: true }),
    restoreBrightness: async () => Object.assign(state, { isBright: false }),
    hideFromTaskSwitcher: async () => Object.assign(state, { isHiddenFromSwitcher: true }),
  };
}

function createFakeLinks() {
  const openedTargets = [];
  return {
    ...createEmitter(),
    openedTargets,
    hasExactAlarmSettings: true,
    getInitialUrl: async () => null,
    openUrl: async (url) => openedTargets.push(url),
    openAppSettings: async () => openedTargets.push('app settings'),
    openExactAlarmSettings: async () => openedTargets.push('exact alarm settings'),
  };
}

function createFakeIncomingShares(links) {
  let sharedUris = [];
  return {
    getSharedUris: () => sharedUris,
    clearSharedUris() {
      sharedUris = [];
    },
    shareToApp(uris) {
      sharedUris = uris;
      return links.emitEvent('criss://expo-sharing');
    },
  };
}

/** The stand-ins that the preview and the tests share. Each exposes its state to them. */
export function createFakeDevice({ notificationPermission }) {
  const links = createFakeLinks();
  return {
    appState: createEmitter(),
    authentication: createFakeAuthentication(),
    haptics: { playSuccess: async () => {} },
    links,
    network: createFakeNetwork(),
    notifications: createFakeNotifications(notificationPermission),
    screen: createFakeScreen(),
    sharing: createFakeIncomingShares(links),
    widgets: {
      timeline: null,
      async updateTimeline(timeline) {
        this.timeline = timeline;
      },
    },
  };
}
