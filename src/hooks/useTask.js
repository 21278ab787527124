import { useCallback, useEffect, useRef, useState } from 'react';

import { logError } from '../utils/logError';

const IDLE_STATE = { isPending: false, progress: null, error: null };

/**
 * Tracks one asynchronous action at a time. `runTask(action)` calls `action({signal, onProgress})`
 * and is ignored while one is pending, which absorbs double taps. Unmounting cancels the action.
 */
export function useTask() {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  const runTask = useCallback(async (action) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const onProgress = (progress) => setState({ ...IDLE_STATE, isPending: true, progress });
    onProgress(null);
    try {
      await action({ signal: controllerRef.current.signal, onProgress });
      setState(IDLE_STATE);
    } catch (error) {
      if (error.name !== 'AppError') logError(error);
      setState({ ...IDLE_STATE, error: error.code === 'cancelled' ? null : error });
    } finally {
      controllerRef.current = null;
    }
  }, []);

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  return { ...state, runTask, cancelTask };
}
