import { Mutex } from 'async-mutex';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;
const TASK_SWITCHER_KEY = 'task-switcher';
const brightnessMutex = new Mutex();
let previousBrightness = null;

export const screen = {
  preventCapture: (key) => ScreenCapture.preventScreenCaptureAsync(key),
  allowCapture: (key) => ScreenCapture.allowScreenCaptureAsync(key),

  async hideFromTaskSwitcher() {
    if (Platform.OS !== 'android') {
      await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
      return;
    }
    // Only the capture block hides the recents thumbnail. The library skips a key that it already
    // holds, although a recreated activity has lost the block, so the key is released first.
    await ScreenCapture.allowScreenCaptureAsync(TASK_SWITCHER_KEY);
    await ScreenCapture.preventScreenCaptureAsync(TASK_SWITCHER_KEY);
  },

  preventSleep: (tag) => activateKeepAwakeAsync(tag),
  allowSleep: (tag) => deactivateKeepAwake(tag),

  maximizeBrightness: () =>
    brightnessMutex.runExclusive(async () => {
      previousBrightness ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(1);
    }),

  restoreBrightness: () =>
    brightnessMutex.runExclusive(async () => {
      if (previousBrightness === null) return;
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else await Brightness.setBrightnessAsync(previousBrightness);
      previousBrightness = null;
    }),
};
