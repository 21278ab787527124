import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { VaultUnreadableScreen } from '../screens/Lock/VaultUnreadableScreen';
import { ImportPackageScreen } from '../screens/Transfer/ImportPackageScreen';
import { useNavigatorStyle } from './useNavigatorStyle';

const Stack = createNativeStackNavigator();

/** The screens that work without a readable vault. */
export function RecoveryNavigator() {
  const { theme, screenOptions } = useNavigatorStyle();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="VaultUnreadable" component={VaultUnreadableScreen} />
        <Stack.Screen name="ImportPackage" component={ImportPackageScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
