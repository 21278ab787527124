const { version } = require('./package.json');
const { colors } = require('./src/constants/tokens.json');
const { createWidgetPlugins } = require('./src/widgets/widgetPlugins');

const APPLICATION_ID = 'app.criss.wallet';
const APP_GROUP = `group.${APPLICATION_ID}`;
const PACKAGE_TYPE_IDENTIFIER = `${APPLICATION_ID}.package`;
// Messengers label a .criss file application/octet-stream.
const INCOMING_MIME_TYPES = ['application/pdf', 'image/*', 'application/octet-stream'];
const CAMERA_USAGE = 'Criss uses the camera to scan your vehicle papers.';

module.exports = {
  name: 'Criss',
  slug: 'criss',
  scheme: 'criss',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    infoPlist: {
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Criss package',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [PACKAGE_TYPE_IDENTIFIER],
        },
        {
          CFBundleTypeName: 'Vehicle paper',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.adobe.pdf', 'public.image'],
        },
      ],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: PACKAGE_TYPE_IDENTIFIER,
          UTTypeDescription: 'Criss package',
          UTTypeConformsTo: ['public.data'],
          UTTypeTagSpecification: { 'public.filename-extension': ['criss'] },
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.fixed.brand,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.WRITE_SETTINGS',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: INCOMING_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  plugins: [
    'expo-asset',
    'expo-background-task',
    'expo-font',
    'expo-image',
    'expo-status-bar',
    '@react-native-community/datetimepicker',
    'react-native-quick-crypto',
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Criss uses Face ID to unlock your papers.' },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Criss adds the photos of vehicle papers that you choose.',
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.light.accent }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 96, backgroundColor: colors.fixed.dark },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: APP_GROUP,
          activationRule: { supportsFileWithMaxCount: 1, supportsImageWithMaxCount: 30 },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: INCOMING_MIME_TYPES,
          multipleShareMimeTypes: ['image/*'],
        },
      },
    ],
    ...createWidgetPlugins({ applicationId: APPLICATION_ID, appGroup: APP_GROUP }),
  ],
};
