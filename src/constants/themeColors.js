import tokens from './tokens.json';

export const THEME_COLORS = {
  light: { ...tokens.colors.fixed, ...tokens.colors.light },
  dark: { ...tokens.colors.fixed, ...tokens.colors.dark },
};

/** The icon and the colour tokens of each badge status. */
export const STATUS_STYLES = {
  valid: { icon: 'checkmark-circle', text: 'validText', fill: 'validFill', bar: 'validBar' },
  amber: { icon: 'time', text: 'amberText', fill: 'amberFill', bar: 'amberBar' },
  urgent: { icon: 'alert-circle', text: 'urgentText', fill: 'urgentFill', bar: 'urgentBar' },
  expired: { icon: 'close-circle', text: 'expiredText', fill: 'expiredFill', bar: 'expiredBar' },
  missing: { icon: 'remove-circle', text: 'textMuted', fill: 'surfaceMuted', bar: 'border' },
};
