import { createSlice } from '@reduxjs/toolkit';

/** Routes that links, notifications and incoming files asked for. They wait for the unlock. */
const routingSlice = createSlice({
  name: 'routing',
  initialState: { deferredRoutes: [] },
  reducers: {
    routeDeferred(routing, { payload }) {
      routing.deferredRoutes.push(payload);
    },
    deferredRouteOpened(routing) {
      routing.deferredRoutes.shift();
    },
  },
});

export const routingReducer = routingSlice.reducer;
export const { routeDeferred, deferredRouteOpened } = routingSlice.actions;

export const selectDeferredRoute = (state) => state.routing.deferredRoutes[0];
