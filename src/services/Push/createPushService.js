import { logError } from '../../utils/logError';

const TOKEN_BYTE_COUNT = 32;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60 * 1000;

/** The PushService that uses the Criss server's WebSocket instead of a push vendor. */
export function createPushService({ apiUrl, backgroundStore, crypto, encoding, openWebSocket }) {
  /** Returns this phone's device token, and creates one if there is none. */
  async function register() {
    const { deviceToken } = await backgroundStore.updateRecords((records) =>
      records.deviceToken
        ? records
        : { ...records, deviceToken: encoding.encodeHex(crypto.getRandomBytes(TOKEN_BYTE_COUNT)) },
    );
    return deviceToken;
  }

  /** Calls `handler` whenever the outbox may hold a message. Returns a function that stops. */
  function onMessage(handler) {
    let socket = null;
    let reconnectTimer = null;
    let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    let isStopped = false;

    async function connectSocket() {
      const { deviceToken } = await backgroundStore.readRecords();
      if (isStopped || !deviceToken) return;

      socket = openWebSocket(`${apiUrl.replace(/^http/, 'ws')}/alerts/stream`);
      socket.onopen = () => socket.send(JSON.stringify({ deviceToken }));
      socket.onmessage = () => {
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        handler();
      };
      socket.onclose = () => {
        if (isStopped) return;
        reconnectTimer = setTimeout(() => connectSocket().catch(logError), reconnectDelayMs);
        reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      };
    }

    connectSocket().catch(logError);
    return () => {
      isStopped = true;
      clearTimeout(reconnectTimer);
      socket?.close();
    };
  }

  return { register, onMessage };
}
