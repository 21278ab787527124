import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { logError } from '../utils/logError';

/** Keeps the display on while the screen is focused and `isEnabled`. */
export function useKeepAwake(isEnabled) {
  const { screen } = useAdapters();
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      screen.preventSleep(tag).catch(logError);
      return () => screen.allowSleep(tag).catch(logError);
    }, [screen, tag, isEnabled]),
  );
}
