import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useAdapters } from '../../context/AdaptersContext';
import { selectSettings } from '../../features/Settings/settingsSlice';

const TICK_MS = 500;

/** Returns the seconds until a PIN may be tried again, or 0. */
export function usePinLockout() {
  const { clock } = useAdapters();
  const { pinRetryAtMs } = useSelector(selectSettings);
  const [nowMs, setNowMs] = useState(() => clock.getNow().getTime());

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getNow().getTime()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return Math.max(0, Math.round((pinRetryAtMs - nowMs) / 1000));
}
