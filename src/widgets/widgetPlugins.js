const WIDGET_NAME = 'GarageWidget';
const DISPLAY_NAME = 'Criss garage';
const DESCRIPTION = 'Which vehicle papers are valid, and which run out next.';
// The shortest period that Android allows.
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;
const FONT_DIRECTORY = './node_modules/@expo-google-fonts';

/** Returns the Expo config plugins that add the widget to both native projects. */
const createWidgetPlugins = ({ applicationId, appGroup }) => [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${applicationId}.widgets`,
      groupIdentifier: appGroup,
      widgets: [
        {
          name: WIDGET_NAME,
          displayName: DISPLAY_NAME,
          description: DESCRIPTION,
          supportedFamilies: ['systemMedium'],
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      fonts: [
        `${FONT_DIRECTORY}/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf`,
        `${FONT_DIRECTORY}/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf`,
        `${FONT_DIRECTORY}/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf`,
      ],
      widgets: [
        {
          name: WIDGET_NAME,
          label: DISPLAY_NAME,
          description: DESCRIPTION,
          minWidth: '280dp',
          minHeight: '140dp',
          targetCellWidth: 4,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
        },
      ],
    },
  ],
];

module.exports = { WIDGET_NAME, createWidgetPlugins };
