import { View } from 'react-native';

import { STATUS_STYLES } from '../constants/themeColors';
import { useAppearance } from '../context/AppearanceContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ status, label, icon }) {
  const { colors } = useAppearance();
  const style = STATUS_STYLES[status];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-button py-1 pl-2 pr-2.5"
      style={{ backgroundColor: colors[style.fill] }}
    >
      <Icon name={icon ?? style.icon} size={16} color={style.text} />
      <AppText variant="label" color={style.text} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
