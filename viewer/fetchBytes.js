import { AppError } from '../src/utils/AppError';

// An idle timeout, not a total one: a large page on a slow connection may take minutes.
const IDLE_TIMEOUT_MS = 20_000;
const INACTIVE_STATUS_CODES = [404, 410];

async function fetchWithIdleTimeout(url) {
  const controller = new AbortController();
  let timer;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  }
  const progressMonitor = new TransformStream({
    transform(chunk, stream) {
      restartTimer();
      stream.enqueue(chunk);
    },
  });

  try {
    restartTimer();
    const response = await fetch(url, { signal: controller.signal });
    const bytes = await new Response(response.body.pipeThrough(progressMonitor)).arrayBuffer();
    return { response, bytes };
  } catch (cause) {
    throw new AppError('offline', `GET ${url} failed or timed out`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns `{bytes, headers}`. Throws `offline`, `pass_inactive` or `server_error`. */
export async function fetchBytes(url) {
  const { response, bytes } = await fetchWithIdleTimeout(url);
  if (!response.ok) {
    const code = INACTIVE_STATUS_CODES.includes(response.status) ? 'pass_inactive' : 'server_error';
    throw new AppError(code, `GET ${url} returned status ${response.status}`);
  }
  return { bytes, headers: response.headers };
}
