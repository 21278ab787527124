import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';

const REQUEST_TIMEOUT_MS = 20 * 1000;
const UPLOAD_TIMEOUT_MS = 5 * 60 * 1000;

function getErrorCode(error, hasTimedOut) {
  if (hasTimedOut) return 'timeout';
  if (error.status === 'FETCH_ERROR') return 'server_unreachable';
  // The reverse proxy's error pages are not JSON and have no code.
  return error.data?.code ?? 'server_error';
}

/** Sends one request, and reduces every failure to `{code, status}`. */
async function sendRequest(request, queryApi, extraOptions) {
  const { apiUrl, fetch } = queryApi.extra;
  if (!apiUrl) return { error: { code: 'server_not_configured' } };

  // expo/fetch does not reject with an AbortError, so RTK's own timeout reads as a network error.
  const controller = new AbortController();
  let hasTimedOut = false;
  const timer = setTimeout(
    () => {
      hasTimedOut = true;
      controller.abort();
    },
    request.body instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  );
  queryApi.signal.addEventListener('abort', () => controller.abort());

  const runQuery = fetchBaseQuery({
    baseUrl: apiUrl,
    fetchFn: fetch,
    prepareHeaders: (headers) =>
      headers.set('X-Install-Id', queryApi.getState().settings.installId),
  });
  try {
    const { data, error } = await runQuery(
      request,
      { ...queryApi, signal: controller.signal },
      extraOptions,
    );
    if (!error) return { data };
    return {
      error: {
        code: getErrorCode(error, hasTimedOut),
        status: error.originalStatus ?? error.status,
      },
    };
  } finally {
    clearTimeout(timer);
  }
}

export const baseApi = createApi({ baseQuery: sendRequest, endpoints: () => ({}) });
