import { useEffect, useId, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { logError } from '../utils/logError';

/** Blocks screenshots and recording while mounted. Returns true once pages may be drawn. */
export function usePreventScreenCapture() {
  const { screen } = useAdapters();
  const key = useId();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // A failed block must not keep a driver from showing their papers.
    screen
      .preventCapture(key)
      .catch(logError)
      .then(() => setIsReady(true));
    return () => {
      screen.allowCapture(key).catch(logError);
    };
  }, [screen, key]);
  return isReady;
}
