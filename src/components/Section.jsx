import { View } from 'react-native';

import { AppText } from './AppText';

export function Section({ title, children }) {
  return (
    <View className="gap-2 pt-2">
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}
