import { createTestAdapters } from '../../../test/createTestAdapters';
import { launchApp } from '../../../test/launchApp';
import { callEndpoint } from './callEndpoint';

// Like expo/fetch, this rejects with an error that is not an AbortError.
const fetchUntilAborted = (request) =>
  new Promise((resolve, reject) =>
    request.signal.addEventListener('abort', () => reject(new Error('fetch failed'))),
  );

afterEach(() => jest.useRealTimers());

test('sends the install id', async () => {
  const { phone, dispatch, getState } = await launchApp();
  phone.server.setResponse('GET /health', {});

  await dispatch(callEndpoint('getHealth'));

  expect(phone.server.listRequests('GET /health')[0].headers['x-install-id']).toBe(
    getState().settings.installId,
  );
});

test("rejects with the server's error code", async () => {
  const { phone, dispatch } = await launchApp();
  phone.server.setResponse('GET /health', { code: 'database_unavailable' }, 503);

  await expect(dispatch(callEndpoint('getHealth'))).rejects.toMatchObject({
    code: 'database_unavailable',
  });
});

test.each([
  ['server_unreachable', { fetch: () => Promise.reject(new TypeError('offline')) }],
  ['server_error', { fetch: async () => new Response('<html>Sign in to Wi-Fi</html>') }],
  ['server_not_configured', { apiUrl: '' }],
])('rejects with %s', async (code, overrides) => {
  const { dispatch } = await launchApp({ ...createTestAdapters(), ...overrides });

  await expect(dispatch(callEndpoint('getHealth'))).rejects.toMatchObject({ code });
});

test('rejects with timeout after 20 seconds', async () => {
  const { dispatch } = await launchApp({ ...createTestAdapters(), fetch: fetchUntilAborted });
  jest.useFakeTimers();

  const outcome = dispatch(callEndpoint('getHealth')).catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toBe('timeout');
});

test('keeps arguments and responses out of Redux', async () => {
  const { phone, dispatch, getState } = await launchApp();
  phone.server.setResponse('POST /tickets/lookup', [{ ticketNo: 'private-value' }]);

  await dispatch(callEndpoint('lookupTickets', { licenceRequest: { licenceNo: 'private-value' } }));

  expect(JSON.stringify(getState())).not.toContain('private-value');
});
