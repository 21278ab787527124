import { View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const ROW_CLASS = 'flex-row items-center gap-3 py-3';

/** `badge` moves below the text under large text; `accessory` stays at the end of the row. */
export function ListRow({ icon, title, subtitle, color, badge, accessory, onPress, ...props }) {
  const { isStacked } = useAppearance();
  const chevron = onPress && !badge && <Icon name="chevron-forward" size={18} color="textMuted" />;
  const content = (
    <>
      {icon && !isStacked && <IconTile name={icon} color={color} />}
      <AdaptiveRow className="flex-1">
        <View className="max-w-full shrink">
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {badge}
      </AdaptiveRow>
      {accessory ?? chevron}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable className={ROW_CLASS} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}
