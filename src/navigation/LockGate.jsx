import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useAppearance } from '../context/AppearanceContext';
import { selectHasRecords, selectIsCoverShown, selectLockStatus } from '../features/Lock/lockSlice';
import { BrandBackdrop } from '../screens/Lock/BrandBackdrop';
import { CrashBoundary } from '../screens/Lock/CrashBoundary';
import { LockScreen } from '../screens/Lock/LockScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { AppNavigator } from './AppNavigator';
import { RecoveryNavigator } from './RecoveryNavigator';

/** Shows what the lock status allows. A re-lock hides the navigator and keeps its forms' values. */
export function LockGate() {
  const status = useSelector(selectLockStatus);
  const hasRecords = useSelector(selectHasRecords);
  const isCoverShown = useSelector(selectIsCoverShown);
  const { colorScheme } = useAppearance();
  const isLocked = status === 'locked';

  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {hasRecords && (
        <View
          aria-hidden={isLocked}
          collapsable={false}
          className={`flex-1 ${isLocked ? 'pointer-events-none opacity-0' : ''}`}
        >
          <CrashBoundary>
            <AppNavigator />
          </CrashBoundary>
        </View>
      )}
      {status === 'firstRun' && <WelcomeScreen />}
      {status === 'unreadable' && <RecoveryNavigator />}
      {isLocked && <LockScreen />}
      {isCoverShown && <BrandBackdrop />}
    </>
  );
}
