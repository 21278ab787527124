import { Text } from 'react-native';

import { useTextProps } from '../hooks/useTextProps';

/** `variant` and `color` are names in constants/tokens.json. */
export function AppText({ variant = 'body', color = 'text', ...props }) {
  return <Text {...useTextProps(variant, color)} {...props} />;
}
