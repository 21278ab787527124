import { View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';

/** A row whose children sit at its ends, and which becomes a column under large text. */
export function AdaptiveRow({ children, className = '' }) {
  const { isStacked } = useAppearance();
  const layout = isStacked ? 'items-start gap-2' : 'flex-row items-center justify-between gap-3';
  return <View className={`${layout} ${className}`}>{children}</View>;
}
