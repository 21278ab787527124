import { View } from 'react-native';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

const ICON_TONES = {
  success: { color: 'validText', fill: 'validFill' },
  error: { color: 'danger', fill: 'dangerFill' },
};

/** A centred message with an `icon` or an `illustration`. `children` are its actions. */
export function EmptyState({ icon, tone = 'success', illustration, title, message, children }) {
  return (
    <View className="grow justify-center gap-6 py-6">
      <View className="items-center">
        {illustration ?? <IconTile name={icon} size={88} {...ICON_TONES[tone]} />}
      </View>
      <View className="gap-2">
        <AppText variant="subtitle" role="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="textMuted" className="px-2 text-center">
          {message}
        </AppText>
      </View>
      {children && <View className="gap-2">{children}</View>}
    </View>
  );
}
