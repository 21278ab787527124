import {
  appActivated,
  appBackgrounded,
  lockReducer,
  systemScreenClosed,
  systemScreenOpened,
  userAuthenticated,
  vaultUnlocked,
} from './lockSlice';

const replayActions = (...actions) =>
  [vaultUnlocked(), ...actions].reduce(lockReducer, undefined).status;
const leaveAt = (seconds) => appBackgrounded({ nowMs: seconds * 1000 });
const returnAt = (seconds) => appActivated({ nowMs: seconds * 1000 });

test('stays unlocked after 5 seconds away', () => {
  expect(replayActions(leaveAt(0), returnAt(5))).toBe('unlocked');
});

test('locks after more than 5 seconds away', () => {
  expect(replayActions(leaveAt(0), returnAt(5.1))).toBe('locked');
});

test('locks when the clock was set back while away', () => {
  expect(replayActions(leaveAt(100), returnAt(0))).toBe('locked');
});

test('measures from the first of repeated background events', () => {
  expect(replayActions(leaveAt(0), leaveAt(9), returnAt(10))).toBe('locked');
});

test("allows 60 seconds in a picker whose result arrives before the app's return", () => {
  expect(replayActions(systemScreenOpened(), leaveAt(0), systemScreenClosed(), returnAt(60))).toBe(
    'unlocked',
  );
});

test("allows 60 seconds in a picker whose result arrives after the app's return", () => {
  expect(replayActions(systemScreenOpened(), leaveAt(0), returnAt(60), systemScreenClosed())).toBe(
    'unlocked',
  );
});

test('locks after more than 60 seconds in a picker', () => {
  expect(replayActions(systemScreenOpened(), leaveAt(0), returnAt(61))).toBe('locked');
});

test('does not lock for the time spent in a successful unlock prompt', () => {
  expect(replayActions(leaveAt(0), userAuthenticated(), returnAt(300))).toBe('unlocked');
});
