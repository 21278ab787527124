import { StackActions } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  officerModeRequestHandled,
  selectCanInterrupt,
  selectIsOfficerModeRequested,
} from '../features/Lock/lockSlice';
import { deferredRouteOpened, selectDeferredRoute } from '../features/Routing/routingSlice';

const OFFICER_MODE_STATE = { routes: [{ name: 'Tabs' }, { name: 'OfficerMode' }] };

/**
 * Opens Officer Mode when the Lock screen asks for it, and deferred routes once the owner can be
 * interrupted. Returns the navigation container's `initialState` and `onReady`.
 */
export function useRequestedRoutes(navigationRef) {
  const dispatch = useDispatch();
  const isOfficerModeRequested = useSelector(selectIsOfficerModeRequested);
  const canInterrupt = useSelector(selectCanInterrupt);
  const deferredRoute = useSelector(selectDeferredRoute);
  const [initialState] = useState(isOfficerModeRequested ? OFFICER_MODE_STATE : undefined);
  const [isReady, setIsReady] = useState(false);

  // A layout effect, so that the screen below Officer Mode is never painted.
  useLayoutEffect(() => {
    if (!isReady || !isOfficerModeRequested) return;
    // If Officer Mode was left open, this clears its vehicle: the driver may be in another today.
    navigationRef.navigate('OfficerMode');
    dispatch(officerModeRequestHandled());
  }, [isReady, isOfficerModeRequested, navigationRef, dispatch]);

  useEffect(() => {
    if (!isReady || !canInterrupt || !deferredRoute) return;
    const { name, params } = deferredRoute;
    // Pushing keeps any form that is open below. The tabs exist only once.
    navigationRef.dispatch(
      name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
    );
    dispatch(deferredRouteOpened());
  }, [isReady, canInterrupt, deferredRoute, navigationRef, dispatch]);

  return { initialState, onReady: () => setIsReady(true) };
}
