import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useSelector } from 'react-redux';

import { useAppearance } from '../context/AppearanceContext';
import { selectCanInterrupt } from '../features/Lock/lockSlice';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VISIBILITY_MS = 2500;
const INSTANT_ANIMATION = { type: 'timing', duration: 0 };

const TOAST_CONFIG = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View className="mx-16 flex-row items-center gap-2 rounded-card bg-darkSurface px-4 py-3">
        <Icon name="checkmark-circle" size={20} color="brand" />
        <AppText variant="bodyStrong" color="onDark" className="shrink">
          {text1}
        </AppText>
      </View>
    ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { isMotionReduced } = useAppearance();
  if (!useSelector(selectCanInterrupt)) return null;
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + 10}
      visibilityTime={VISIBILITY_MS}
      animationConfig={isMotionReduced ? INSTANT_ANIMATION : undefined}
    />
  );
}
