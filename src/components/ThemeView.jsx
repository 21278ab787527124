import { vars } from 'nativewind';
import { View } from 'react-native';

import tokens from '../constants/tokens.json';
import { useAppearance } from '../context/AppearanceContext';

const createVariables = (colors) =>
  vars(Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color])));

const THEME_VARIABLES = {
  light: createVariables(tokens.colors.light),
  dark: createVariables(tokens.colors.dark),
};

/** Defines the CSS variables behind the themed Tailwind colours for its children. */
export function ThemeView(props) {
  return <View {...props} style={THEME_VARIABLES[useAppearance().colorScheme]} />;
}
