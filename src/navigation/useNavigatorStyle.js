import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAppearance } from '../context/AppearanceContext';

/** Returns the `theme` of a navigation container and the `screenOptions` of its stack. */
export function useNavigatorStyle() {
  const { colors, colorScheme, isMotionReduced } = useAppearance();
  return useMemo(
    () => ({
      theme: {
        ...DefaultTheme,
        dark: colorScheme === 'dark',
        colors: {
          primary: colors.accent,
          background: colors.background,
          card: colors.surface,
          text: colors.text,
          border: colors.border,
          notification: colors.danger,
        },
      },
      screenOptions: { headerShown: false, animation: isMotionReduced ? 'none' : 'default' },
    }),
    [colors, colorScheme, isMotionReduced],
  );
}
