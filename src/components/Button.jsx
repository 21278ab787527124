import { ActivityIndicator } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', color: 'onPrimary' },
  secondary: { fill: 'surfaceMuted', color: 'text' },
  danger: { fill: 'surfaceMuted', color: 'danger' },
  destructive: { fill: 'expiredFill', color: 'expiredText' },
  link: { color: 'accent' },
  // For the screens that are dark in both themes.
  brand: { fill: 'brand', color: 'onBrand' },
  dark: { fill: 'darkSurface', color: 'onDark' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isPending = false,
  onPress,
  ...props
}) {
  const { colors, isStacked } = useAppearance();
  const { fill, color } = VARIANTS[variant];
  const isSmall = isCompact || variant === 'link';
  return (
    <Touchable
      aria-busy={isPending}
      onPress={() => !isPending && onPress()}
      className="flex-row items-center justify-center gap-2 rounded-button px-4 py-2"
      style={{ backgroundColor: colors[fill], minHeight: isSmall ? 48 : 54 }}
      {...props}
    >
      {isPending && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isPending && !isStacked && icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isSmall ? 'bodyStrong' : 'heading'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
