import { AppError } from '../../utils/AppError';
import { api } from './generatedApi';

/**
 * Calls a generated endpoint and resolves with its response body, or rejects with an `AppError`.
 * Arguments and responses hold secrets, so neither is stored in Redux. `signal` cancels the request.
 */
export const callEndpoint =
  (endpointName, endpointArguments, { signal } = {}) =>
  async (dispatch) => {
    const request = dispatch(
      api.endpoints[endpointName].initiate(endpointArguments, { track: false }),
    );
    signal?.addEventListener('abort', () => request.abort());
    const { data, error } = await request;
    if (!error) return data;

    const code = signal?.aborted ? 'cancelled' : error.code;
    throw new AppError(code, `${endpointName} failed with code ${code}, status ${error.status}`, {
      details: { status: error.status },
      cause: error,
    });
  };
