import { createSlice } from '@reduxjs/toolkit';

import { callEndpoint } from '../../services/Api/callEndpoint';

// The server understood these requests and would refuse them again.
const PERMANENT_ERROR_CODES = ['not_found', 'pass_inactive', 'authentication_failed'];

/** Mirrors the ids of the background store's queue of `{id, endpointName, endpointArguments}`. */
const pendingRequestsSlice = createSlice({
  name: 'pendingRequestIds',
  initialState: [],
  reducers: { queueChanged: (ids, { payload }) => payload },
});

export const pendingRequestIdsReducer = pendingRequestsSlice.reducer;
export const selectPendingRequestIds = (state) => state.pendingRequestIds;

const updateQueue =
  (change) =>
  async (dispatch, getState, { backgroundStore }) => {
    const { pendingRequests } = await backgroundStore.updateRecords(change);
    dispatch(pendingRequestsSlice.actions.queueChanged(pendingRequests.map(({ id }) => id)));
    return pendingRequests;
  };

const removeRequests = (queue, requests) =>
  queue.filter(({ id }) => !requests.some((request) => request.id === id));

/** Queues `requests`, and applies `recordChanges` to the background store in the same write. */
export const enqueueRequests = (requests, recordChanges = {}) =>
  updateQueue((records) =>
    requests.length === 0
      ? records
      : {
          ...records,
          ...recordChanges,
          pendingRequests: [...removeRequests(records.pendingRequests, requests), ...requests],
        },
  );

/** Sends each queued request, and keeps those that may succeed later. */
export const sendPendingRequests =
  () =>
  (dispatch, getState, { mutexes }) =>
    mutexes.serverState.runExclusive(async () => {
      for (const request of await dispatch(updateQueue((records) => records))) {
        try {
          await dispatch(callEndpoint(request.endpointName, request.endpointArguments));
        } catch (error) {
          if (['timeout', 'server_unreachable'].includes(error.code)) return;
          if (!PERMANENT_ERROR_CODES.includes(error.code)) continue;
        }
        await dispatch(
          updateQueue((records) => ({
            ...records,
            pendingRequests: removeRequests(records.pendingRequests, [request]),
          })),
        );
      }
    });
