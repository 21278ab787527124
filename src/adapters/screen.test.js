import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screen } from './screen';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');
jest.mock('expo-screen-capture');

test("blocks capture under the caller's key", async () => {
  await screen.preventCapture('officer');

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledWith('officer');
});

test("keeps the screen awake under the caller's tag", async () => {
  await screen.preventSleep('officer');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('officer');
});

describe('on iOS', () => {
  test('blurs the task switcher fully', async () => {
    await screen.hideFromTaskSwitcher();

    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  });

  test('restores the brightness from before the first of overlapping calls', async () => {
    Brightness.getBrightnessAsync.mockResolvedValueOnce(0.3).mockResolvedValue(1);

    await Promise.all([
      screen.maximizeBrightness(),
      screen.maximizeBrightness(),
      screen.restoreBrightness(),
    ]);

    expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[1], [1], [0.3]]);
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('hides the recents thumbnail with the capture block', async () => {
    await screen.hideFromTaskSwitcher();

    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledWith('task-switcher');
  });

  test('hands the brightness back to the system', async () => {
    Brightness.getBrightnessAsync.mockResolvedValue(0.3);

    await screen.maximizeBrightness();
    await screen.restoreBrightness();

    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
  });
});
