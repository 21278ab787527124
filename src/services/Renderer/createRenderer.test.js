import { createRenderer } from './createRenderer';

function attachHost(respond) {
  const renderer = createRenderer();
  const host = {
    mountPage: () => renderer.handleMessage('{"result":"ready"}'),
    unmountPage: jest.fn(),
    postMessage: () => respond(renderer),
  };
  renderer.attachHost(host);
  return { host, result: renderer.runSession((sendRequest) => sendRequest('openPdf', {})) };
}

afterEach(() => jest.useRealTimers());

test("resolves with the page's result", async () => {
  const { result } = attachHost((renderer) => renderer.handleMessage('{"result":{"pageCount":2}}'));

  expect(await result).toEqual({ pageCount: 2 });
});

test("rejects with the page's error code", async () => {
  const { result } = attachHost((renderer) =>
    renderer.handleMessage('{"error":{"code":"pdf_damaged"}}'),
  );

  await expect(result).rejects.toMatchObject({ code: 'pdf_damaged' });
});

test('rejects and unmounts the page when its process terminates', async () => {
  const { host, result } = attachHost((renderer) => renderer.handleTermination());

  await expect(result).rejects.toMatchObject({ code: 'renderer_failed' });
  expect(host.unmountPage).toHaveBeenCalled();
});

test('rejects when the page does not reply within a minute', async () => {
  jest.useFakeTimers();
  const outcome = attachHost(() => {}).result.catch((error) => error.code);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toBe('renderer_failed');
});
