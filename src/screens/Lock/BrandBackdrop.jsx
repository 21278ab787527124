import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { CONTENT_STYLE } from '../../components/Screen';
import { useAppearance } from '../../context/AppearanceContext';

/** Covers the app with its mark and name. `children` sit at the bottom. */
export function BrandBackdrop({ children }) {
  const { t } = useTranslation();
  const { colors, isStacked } = useAppearance();
  const insets = useSafeAreaInsets();

  return (
    <View className="absolute inset-0 bg-dark">
      <StatusBar style="light" />
      <Svg width="100%" height="100%" aria-hidden style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="glow" cx="50%" cy="36%" r="60%" fx="50%" fy="36%">
            <Stop offset="0" stopColor={colors.darkGlow} />
            <Stop offset="1" stopColor={colors.dark} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#glow)" />
      </Svg>
      <ScrollView
        style={{ marginTop: insets.top }}
        contentContainerStyle={{ ...CONTENT_STYLE, paddingBottom: insets.bottom + 16 }}
      >
        <View className="grow items-center justify-center gap-2 py-6">
          <AppMark size={isStacked ? 64 : 96} />
          <AppText variant="brand" color="onDark" role="heading" className="pt-3">
            {t('app.name')}
          </AppText>
          {!isStacked && <AppText color="onDarkMuted">{t('app.tagline')}</AppText>}
        </View>
        {children}
      </ScrollView>
    </View>
  );
}
