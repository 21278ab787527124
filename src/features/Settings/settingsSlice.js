import { createSlice } from '@reduxjs/toolkit';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    installId: null,
    disclaimerAcceptedAt: null,
    remindersOn: true,
    integrityOn: true,
    officerExitLockOn: true,
    alertsOptIn: false,
    theme: 'system',
    textScale: 1,
    reduceMotionOn: false,
    pinFailureCount: 0,
    pinRetryAtMs: 0,
  },
  reducers: {
    settingsChanged: (settings, { payload }) => ({ ...settings, ...payload }),
  },
});

export const settingsReducer = settingsSlice.reducer;
const { settingsChanged } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;

export const updateSettings =
  (changes) =>
  async (dispatch, getState, { preferences }) => {
    dispatch(settingsChanged(changes));
    await preferences.writeSettings(selectSettings(getState()));
  };

export const loadSettings =
  () =>
  async (dispatch, getState, { preferences, crypto }) => {
    const storedSettings = await preferences.readSettings();
    if (storedSettings?.installId) dispatch(settingsChanged(storedSettings));
    else await dispatch(updateSettings({ ...storedSettings, installId: crypto.createId() }));
  };
