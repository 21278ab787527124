import { View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { Icon } from './Icon';

export function IconTile({ name, size = 44, color = 'text', fill = 'surfaceMuted' }) {
  const { colors } = useAppearance();
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: colors[fill],
      }}
    >
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
