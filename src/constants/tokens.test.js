import { PLATE_COLOR_TOKENS } from '../features/Vehicles/plates';
import { STATUS_STYLES, THEME_COLORS } from './themeColors';

const combineTokens = (texts, fills) => texts.flatMap((text) => fills.map((fill) => [text, fill]));

const TEXT_PAIRS = [
  ...combineTokens(
    ['text', 'textMuted', 'accent', 'danger', 'amberText', 'urgentText'],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...combineTokens(
    ['onDark', 'onDarkMuted', 'tabInactive', 'brand', 'plateYellow', 'dangerOnDark'],
    ['dark', 'darkSurface', 'darkGlow', 'passFill'],
  ),
  ...combineTokens(['white'], ['officerValid', 'officerExpired']),
  ...combineTokens(['tabActive', 'tabInactive'], ['tabBar']),
  ...[...Object.values(STATUS_STYLES), ...Object.values(PLATE_COLOR_TOKENS)].map(
    ({ text, fill }) => [text, fill],
  ),
  ['onHeader', 'header'],
  ['onPrimary', 'primary'],
  ['onBrand', 'brand'],
  ['danger', 'dangerFill'],
];
const CONTROL_PAIRS = combineTokens(
  ['inputBorder', 'switchOff', 'officerValid'],
  ['background', 'surface'],
);

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEME_COLORS))('%s theme', (themeName, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (text, fill) => {
    expect(computeContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(CONTROL_PAIRS)('a %s control on %s meets WCAG AA', (control, fill) => {
    expect(computeContrast(colors[control], colors[fill])).toBeGreaterThanOrEqual(3);
  });
});
