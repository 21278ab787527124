import { createEmitter } from './createEmitter';

const MAX_PENDING_COUNT = 64;

/** A scheduler that, like iOS, retains only the soonest 64 notifications. */
export function createFakeNotifications(initialPermission) {
  const taps = createEmitter();
  const state = {
    permission: initialPermission,
    promptAnswer: 'granted',
    pending: [],
    delivered: [],
    canShowBanner: null,
  };

  function removePending(id) {
    state.pending = state.pending.filter((notification) => notification.id !== id);
  }

  return {
    state,
    async configureNotifications({ canShowBanner }) {
      state.canShowBanner = canShowBanner;
    },
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptAnswer;
      return state.permission;
    },
    async scheduleNotification(notification, date) {
      removePending(notification.id);
      state.pending = [...state.pending, { ...notification, date }]
        .sort((first, second) => first.date - second.date)
        .slice(0, MAX_PENDING_COUNT);
    },
    presentNotification: async (notification) => state.delivered.push(notification),
    listScheduledIds: async () => state.pending.map(({ id }) => id),
    cancelNotification: async (id) => removePending(id),
    clearNotifications: async () => Object.assign(state, { pending: [], delivered: [] }),
    addTapListener: taps.addListener,

    tapNotification: ({ route }) => taps.emitEvent(route),
    deliverDueNotifications(now) {
      state.delivered.push(...state.pending.filter(({ date }) => date <= now));
      state.pending = state.pending.filter(({ date }) => date > now);
    },
  };
}
