import { createEmitter } from './createEmitter';

export const FAKE_DEVICE_TOKEN = 'f'.repeat(64);

/** Returns `createPushService`, for a PushService with a fixed token, and `emitTicketMessage`. */
export function createFakePush() {
  const messages = createEmitter();
  const createPushService = ({ backgroundStore }) => ({
    async register() {
      await backgroundStore.updateRecords((records) => ({
        ...records,
        deviceToken: FAKE_DEVICE_TOKEN,
      }));
      return FAKE_DEVICE_TOKEN;
    },
    onMessage: messages.addListener,
  });
  return {
    createPushService,
    emitTicketMessage: messages.emitEvent,
    countListeners: messages.countListeners,
  };
}
