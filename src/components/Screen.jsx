import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '../context/AppearanceContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export const CONTENT_STYLE = { flexGrow: 1, gap: 12, paddingHorizontal: 20, paddingBottom: 20 };
const FOCUSED_FIELD_MARGIN = 36;

export function BackButton({ color }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      color={color}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

/** A title bar above `children`, for a screen that manages its own scrolling. */
export function ScreenFrame({ title, action, hasBackButton = true, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-16 flex-row items-center px-2 py-1">
        <View className="w-12">{hasBackButton && <BackButton />}</View>
        <AppText variant="barTitle" role="heading" className="flex-1 text-center">
          {title}
        </AppText>
        <View className="w-12">{action}</View>
      </View>
      {children}
    </View>
  );
}

/**
 * Scrolling content with a `footer` that stays above the keyboard. Under large text a fixed footer
 * would fill the screen, so there it scrolls with the content.
 */
export function ScrollContent({ footer, children }) {
  const insets = useSafeAreaInsets();
  const { isStacked } = useAppearance();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFixedFooter = Boolean(footer) && !isStacked;
  const paddingBottom = CONTENT_STYLE.paddingBottom + (hasFixedFooter ? 0 : insets.bottom);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={(hasFixedFooter ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...CONTENT_STYLE, paddingBottom }}
      >
        {children}
        {!hasFixedFooter && footer}
      </KeyboardAwareScrollView>
      {hasFixedFooter && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2.5 bg-background px-5 pt-3"
            style={{ paddingBottom: insets.bottom + 16 }}
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height - insets.bottom)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

export function Screen({ footer, children, ...frameProps }) {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollContent footer={footer}>{children}</ScrollContent>
    </ScreenFrame>
  );
}
