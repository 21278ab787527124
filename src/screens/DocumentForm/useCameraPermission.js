import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAdapters } from '../../context/AdaptersContext';
import { runSystemScreen } from '../../features/Lock/runSystemScreen';

/** Asks for the camera, and checks again on return from the system settings. Null while asking. */
export function useCameraPermission() {
  const dispatch = useDispatch();
  const { camera, appState } = useAdapters();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    dispatch(runSystemScreen(camera.requestPermission)).then(setIsGranted);
    return appState.addListener(
      (state) => state === 'active' && camera.hasPermission().then(setIsGranted),
    );
  }, [dispatch, camera, appState]);
  return isGranted;
}
