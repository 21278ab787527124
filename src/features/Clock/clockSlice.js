import { createSelector, createSlice } from '@reduxjs/toolkit';

const clockSlice = createSlice({
  name: 'clock',
  initialState: { nowMs: 0 },
  reducers: {
    clockTicked: (clock, { payload }) => ({ nowMs: payload }),
  },
});

export const clockReducer = clockSlice.reducer;

/** The time that screens draw with. It advances each minute and on return to the app. */
export const selectNow = createSelector([(state) => state.clock.nowMs], (nowMs) => new Date(nowMs));

export const tickClock =
  () =>
  (dispatch, getState, { clock }) => {
    dispatch(clockSlice.actions.clockTicked(clock.getNow().getTime()));
  };
