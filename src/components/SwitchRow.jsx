import { View } from 'react-native';

import { ListRow } from './ListRow';

/** The whole row is the switch, which makes a larger target than the platform's control. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const trackClass = isOn ? 'items-end bg-officerValid' : 'items-start bg-switchOff';
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View className={`h-[30px] w-[50px] rounded-full p-[3px] ${trackClass}`}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </View>
      }
      {...props}
    />
  );
}
