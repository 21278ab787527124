import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';

/** A screen with the green header. With `hasOverlap`, its content must start with `HeroOverlap`. */
export function HeroScreen({ title, leading, action, hasOverlap, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <View
        className={`z-10 bg-header ${hasOverlap ? '' : 'rounded-b-header'}`}
        style={{ paddingTop: insets.top }}
      >
        <View
          className={`flex-row flex-wrap content-center items-center justify-between px-2 ${title ? 'min-h-[76px] py-3' : 'pt-2'}`}
        >
          {leading ?? (
            <AppText variant="title" color="onHeader" role="heading" className="px-3">
              {title}
            </AppText>
          )}
          {action}
        </View>
      </View>
      {children}
    </View>
  );
}

/** Continues the header behind `heroContent` and the top of the card in `children`. */
export function HeroOverlap({ heroContent, children }) {
  return (
    <View>
      {/* The negative top margin keeps the colour unbroken while iOS overscrolls. */}
      <View className="-mx-5 -mb-12 -mt-96 rounded-b-header bg-header px-5 pb-12 pt-96">
        {heroContent}
      </View>
      {children}
    </View>
  );
}
