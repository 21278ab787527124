import { createSlice } from '@reduxjs/toolkit';

const LOCK_TIMEOUT_MS = 5 * 1000;
// Android reports a picker, share sheet or permission dialog as leaving the app.
const SYSTEM_SCREEN_LOCK_TIMEOUT_MS = 60 * 1000;

const lockSlice = createSlice({
  name: 'lock',
  initialState: {
    /** @type {'starting' | 'firstRun' | 'locked' | 'unlocked' | 'unreadable'} */
    status: 'starting',
    hasRecords: false,
    isOfficerModeRequested: false,
    isOfficerModeOpen: false,
    systemScreenCount: 0,
    /** @type {{startMs: number, timeoutMs: number} | null} */
    background: null,
  },
  reducers: {
    vaultDetected(lock, { payload: { hasFiles } }) {
      lock.status = hasFiles ? 'locked' : 'firstRun';
      lock.hasRecords = false;
    },
    vaultUnlocked(lock, { payload }) {
      lock.status = 'unlocked';
      lock.hasRecords = true;
      lock.isOfficerModeRequested = payload?.opensOfficerMode ?? false;
    },
    vaultFoundUnreadable(lock) {
      lock.status = 'unreadable';
      lock.hasRecords = false;
    },
    lockRequested(lock) {
      if (lock.status === 'unlocked') lock.status = 'locked';
    },
    userAuthenticated(lock) {
      lock.background = null;
    },
    appBackgrounded(lock, { payload: { nowMs } }) {
      const timeoutMs =
        lock.systemScreenCount > 0 ? SYSTEM_SCREEN_LOCK_TIMEOUT_MS : LOCK_TIMEOUT_MS;
      lock.background ??= { startMs: nowMs, timeoutMs };
    },
    // Timers stop in the background, so the time away is measured on return.
    appActivated(lock, { payload: { nowMs } }) {
      if (lock.background && lock.status === 'unlocked') {
        const elapsedMs = nowMs - lock.background.startMs;
        // A negative value means that the phone's clock was set back.
        if (elapsedMs > lock.background.timeoutMs || elapsedMs < 0) lock.status = 'locked';
      }
      lock.background = null;
    },
    systemScreenOpened(lock) {
      lock.systemScreenCount += 1;
    },
    systemScreenClosed(lock) {
      lock.systemScreenCount -= 1;
    },
    officerModeRequestHandled(lock) {
      lock.isOfficerModeRequested = false;
    },
    officerModeToggled(lock, { payload: isOpen }) {
      lock.isOfficerModeOpen = isOpen;
    },
  },
});

export const lockReducer = lockSlice.reducer;
export const {
  vaultDetected,
  vaultUnlocked,
  vaultFoundUnreadable,
  lockRequested,
  userAuthenticated,
  appBackgrounded,
  appActivated,
  systemScreenOpened,
  systemScreenClosed,
  officerModeRequestHandled,
  officerModeToggled,
} = lockSlice.actions;

export const selectLockStatus = (state) => state.lock.status;
export const selectIsUnlocked = (state) => state.lock.status === 'unlocked';
export const selectHasRecords = (state) => state.lock.hasRecords;
export const selectIsInBackground = (state) => state.lock.background !== null;
export const selectIsOfficerModeRequested = (state) => state.lock.isOfficerModeRequested;

/** False while somebody other than the owner may be holding the phone. */
export const selectCanInterrupt = ({ lock }) =>
  lock.status === 'unlocked' && !lock.isOfficerModeOpen && !lock.isOfficerModeRequested;

/** True while a cover must hide the app, so that no paper shows on return before the re-lock. */
export const selectIsCoverShown = ({ lock }) =>
  lock.status === 'unlocked' && lock.background !== null && lock.systemScreenCount === 0;
