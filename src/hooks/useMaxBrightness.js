import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { logError } from '../utils/logError';

/** Sets full brightness while the screen is focused and `isEnabled`. */
export function useMaxBrightness(isEnabled) {
  const { screen, appState } = useAdapters();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      const setBright = (isBright) =>
        (isBright ? screen.maximizeBrightness() : screen.restoreBrightness()).catch(logError);

      setBright(true);
      // iOS brightness is device-wide, so it is restored as soon as the app is inactive.
      const unsubscribe = appState.addListener((state) => setBright(state === 'active'));
      return () => {
        unsubscribe();
        setBright(false);
      };
    }, [screen, appState, isEnabled]),
  );
}
