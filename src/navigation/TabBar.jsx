import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';

const TAB_ICONS = {
  Garage: 'car-sport',
  Tickets: 'receipt',
  Passes: 'qr-code',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-darkSurface bg-tabBar"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'tabActive' : 'tabInactive';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-1 py-2.5"
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            <AppText variant="tab" color={color}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
