import { createTestAdapters } from '../../../test/createTestAdapters';
import { createBackgroundStore } from '../Vault/createBackgroundStore';
import { createPushService } from './createPushService';

async function startListening() {
  const phone = createTestAdapters();
  const sockets = [];
  function openWebSocket(url) {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  const service = createPushService({
    ...phone,
    backgroundStore: createBackgroundStore(phone),
    openWebSocket,
  });
  const deviceToken = await service.register();
  const handler = jest.fn();
  const stopListening = service.onMessage(handler);
  await jest.advanceTimersByTimeAsync(0);
  return { service, sockets, deviceToken, handler, stopListening };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns the same token on each registration', async () => {
  const { service, deviceToken } = await startListening();

  expect(await service.register()).toBe(deviceToken);
});

test('sends the token in the first frame, not in the URL', async () => {
  const {
    sockets: [socket],
    deviceToken,
  } = await startListening();

  socket.onopen();

  expect(socket.url).toBe('wss://api.criss.test/alerts/stream');
  expect(socket.send).toHaveBeenCalledWith(`{"deviceToken":"${deviceToken}"}`);
});

test('calls the handler on a signal', async () => {
  const { sockets, handler } = await startListening();

  sockets[0].onmessage();

  expect(handler).toHaveBeenCalledTimes(1);
});

test('reconnects after the socket closes', async () => {
  const { sockets } = await startListening();

  sockets[0].onclose();
  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(2);
});

test('does not reconnect once stopped', async () => {
  const { sockets, stopListening } = await startListening();

  stopListening();
  sockets[0].onclose();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets).toHaveLength(1);
});
