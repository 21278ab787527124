import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { GarageScreen } from '../screens/Garage/GarageScreen';
import { PassesScreen } from '../screens/Passes/PassesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TicketsScreen } from '../screens/Tickets/TicketsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  // Below Officer Mode on a cold start, the tabs wait: summarising a fleet would delay the papers.
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  if (!hasBeenFocused) return null;

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Garage" component={GarageScreen} />
      <Tab.Screen name="Tickets" component={TicketsScreen} />
      <Tab.Screen name="Passes" component={PassesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
