import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { THEME_COLORS } from '../constants/themeColors';
import { selectSettings } from '../features/Settings/settingsSlice';

// With less width than this for each unit of text scale, a row no longer fits and becomes a column.
const MIN_ROW_LAYOUT_WIDTH = 310;

const AppearanceContext = createContext(null);

function useIsSystemMotionReduced() {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/** Combines the phone's display settings with the app's own. */
export function AppearanceProvider({ children }) {
  const { theme, textScale, reduceMotionOn } = useSelector(selectSettings);
  const { width, fontScale } = useWindowDimensions();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const isMotionReduced = useIsSystemMotionReduced() || reduceMotionOn;
  const isStacked = width / (fontScale * textScale) < MIN_ROW_LAYOUT_WIDTH;

  const appearance = useMemo(
    () => ({
      colorScheme,
      colors: THEME_COLORS[colorScheme],
      textScale,
      isStacked,
      isMotionReduced,
    }),
    [colorScheme, textScale, isStacked, isMotionReduced],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export const useAppearance = () => useContext(AppearanceContext);
