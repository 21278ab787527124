import { View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { AppText } from './AppText';

/** The two large figures of an overview card. Each of `totals` is `{value, label, color}`. */
export function Totals({ totals }) {
  const { isStacked } = useAppearance();
  const columnClasses = isStacked
    ? ['', '']
    : ['grow pr-4', 'shrink grow border-l border-border pl-4'];
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row'}>
      {totals.map(({ value, label, color }, index) => (
        <View key={label} className={columnClasses[index]}>
          <AppText variant="title" color={color}>
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
