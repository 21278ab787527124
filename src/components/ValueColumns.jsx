import { View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { AppText } from './AppText';

/** Labelled values side by side. Each of `columns` is `{label, value, color, barColor}`. */
export function ValueColumns({ columns, labelColor = 'textMuted', valueVariant = 'bodyStrong' }) {
  const { colors, isStacked } = useAppearance();
  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-2'}>
      {columns.map(({ label, value, color, barColor }) => (
        <View key={label} className={isStacked ? '' : 'flex-1'}>
          {barColor && (
            <View
              className="mb-1.5 h-1 rounded-full"
              style={{ backgroundColor: colors[barColor] }}
            />
          )}
          <AppText variant="caption" color={labelColor}>
            {label}
          </AppText>
          <AppText variant={valueVariant} color={color}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
