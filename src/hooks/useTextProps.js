import tokens from '../constants/tokens.json';
import { useAppearance } from '../context/AppearanceContext';

/** Returns the props that give a Text or TextInput the typography `variant` and the token `color`. */
export function useTextProps(variant, color) {
  const { colors, textScale } = useAppearance();
  const { maxScale, fontSize, lineHeight, ...font } = tokens.typography[variant];
  const scale = Math.min(textScale, maxScale);
  return {
    style: {
      ...font,
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      color: colors[color],
    },
    // The phone's text size applies on top of the app's.
    maxFontSizeMultiplier: maxScale / scale,
  };
}
