import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';

const PULSE_DURATION_MS = 700;

export function Skeleton({ style, fill = 'border' }) {
  const { colors, isMotionReduced } = useAppearance();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      aria-hidden
      style={[{ opacity, borderRadius: 8, backgroundColor: colors[fill] }, style]}
    />
  );
}
