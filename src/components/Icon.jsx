import { Ionicons } from '@react-native-vector-icons/ionicons';

import { useAppearance } from '../context/AppearanceContext';

export function Icon({ name, size = 22, color = 'text' }) {
  return <Ionicons name={name} size={size} color={useAppearance().colors[color]} aria-hidden />;
}
