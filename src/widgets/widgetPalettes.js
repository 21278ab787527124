import { STATUS_STYLES, THEME_COLORS } from '../constants/themeColors';

const createPalette = (colors) => ({
  surface: colors.surface,
  text: colors.text,
  textMuted: colors.textMuted,
  accent: colors.accent,
  badges: Object.fromEntries(
    Object.entries(STATUS_STYLES).map(([status, { text, fill }]) => [
      status,
      { text: colors[text], fill: colors[fill] },
    ]),
  ),
});

export const WIDGET_PALETTES = {
  light: createPalette(THEME_COLORS.light),
  dark: createPalette(THEME_COLORS.dark),
};
