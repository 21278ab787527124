import { View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  info: { icon: 'information-circle', color: 'textMuted', fill: 'surfaceMuted' },
  success: { icon: 'checkmark-circle', color: 'validText', fill: 'validFill' },
  warning: { icon: 'warning', color: 'amberText', fill: 'amberFill' },
  error: { icon: 'alert-circle', color: 'danger', fill: 'dangerFill' },
};

/** An inline message. Each of `actions` is `{label, onPress}`. */
export function Notice({ tone = 'info', icon, title, message, actions = [] }) {
  const { colors, isStacked } = useAppearance();
  const { color, fill, icon: defaultIcon } = TONES[tone];
  useAnnouncement(tone !== 'info' && [title, message].filter(Boolean).join('. '));

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-button px-3.5 pt-3 ${actions.length > 0 ? '' : 'pb-3'}`}
      style={{ backgroundColor: colors[fill] }}
    >
      {!isStacked && <Icon name={icon ?? defaultIcon} size={19} color={color} />}
      <View className="flex-1">
        {Boolean(title) && (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="caption" color={color}>
            {message}
          </AppText>
        )}
        <View className="flex-row flex-wrap gap-x-6">
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              onPress={() => onPress()}
              className="min-w-12 max-w-full justify-center"
            >
              <AppText variant="bodyStrong" color={color} className="underline">
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}
