import { Mutex } from 'async-mutex';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;
const brightnessMutex = new Mutex();
let previousBrightness = null;

export const screen = {
  preventCapture: (key) => ScreenCapture.preventScreenCaptureAsync(key),
  allowCapture: (key) => ScreenCapture.allowScreenCaptureAsync(key),

  // On Android only the capture block hides the recents thumbnail.
  hideFromTaskSwitcher: () =>
    Platform.OS === 'android'
      ? ScreenCapture.preventScreenCaptureAsync('task-switcher')
      : ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),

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
