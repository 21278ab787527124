import { Mutex } from 'async-mutex';

import { AppError } from '../../utils/AppError';

const REPLY_TIMEOUT_MS = 60 * 1000;

/**
 * The client of the page in renderer/. `RendererHost` mounts a new hidden WebView for each
 * session, so that no document stays in its memory afterwards.
 */
export function createRenderer() {
  const mutex = new Mutex();
  let host = null;
  let pendingReply = null;

  function waitForReply() {
    let timer;
    return new Promise((resolve, reject) => {
      pendingReply = { resolve, reject };
      timer = setTimeout(() => rejectReply(`no reply in ${REPLY_TIMEOUT_MS} ms`), REPLY_TIMEOUT_MS);
    }).finally(() => clearTimeout(timer));
  }

  function rejectReply(message, code = 'renderer_failed') {
    pendingReply?.reject(new AppError(code, `renderer: ${message}`));
  }

  function handleMessage(message) {
    const { result, error } = JSON.parse(message);
    if (error) rejectReply(error.message, error.code);
    else pendingReply?.resolve(result);
  }

  function sendRequest(operation, payload) {
    const reply = waitForReply();
    host.postMessage(JSON.stringify({ operation, payload }));
    return reply;
  }

  /** Runs `callback(sendRequest)`, which must await each request before it sends the next. */
  const runSession = (callback) =>
    mutex.runExclusive(async () => {
      const readyMessage = waitForReply();
      host.mountPage();
      try {
        await readyMessage;
        return await callback(sendRequest);
      } finally {
        host.unmountPage();
      }
    });

  return {
    runSession,
    handleMessage,
    handleTermination: () => rejectReply('the WebView process terminated'),
    attachHost(nextHost) {
      host = nextHost;
    },
  };
}
