import { createSlice } from '@reduxjs/toolkit';

const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, hasScreenLock: true, notificationPermission: null },
  reducers: {
    deviceChanged: (device, { payload }) => ({ ...device, ...payload }),
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { deviceChanged } = deviceSlice.actions;

export const selectIsOnline = (state) => state.device.isOnline;
export const selectHasScreenLock = (state) => state.device.hasScreenLock;
/** @returns {'granted' | 'denied' | 'undetermined' | null} */
export const selectNotificationPermission = (state) => state.device.notificationPermission;

/** Reads the system settings that the user can change while the app is in the background. */
export const refreshDeviceState =
  () =>
  async (dispatch, getState, { authentication, notifications }) => {
    const [hasScreenLock, notificationPermission] = await Promise.all([
      authentication.hasScreenLock(),
      notifications.getPermission(),
    ]);
    dispatch(deviceChanged({ hasScreenLock, notificationPermission }));
  };
