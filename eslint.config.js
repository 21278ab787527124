const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

// A layer imports only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['store'],
  ['features'],
  ['services'],
  ['utils', 'constants', 'locales'],
];
const DEVICE_MODULES = [
  'expo-*',
  '!expo-font',
  '!expo-image',
  '!expo-status-bar',
  '@expo/ui',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-ml-kit/*',
  'react-native-android-widget',
  'react-native-pager-view',
  'react-native-pdf',
  'react-native-quick-*',
  'react-native-webview',
];

const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.map((directories, index) => ({
    target: getSourcePaths(directories),
    from: getSourcePaths([...LAYERS.slice(0, index).flat(), 'adapters', 'widgets']),
  })),
  { target: './App.jsx', from: getSourcePaths(['adapters', 'widgets']) },
  {
    target: getSourcePaths(['features/Vehicles', 'features/Documents']),
    from: './src/features',
    // Vault, Clock and Settings are state that every feature reads.
    except: ['./Vehicles', './Documents', './Vault', './Clock', './Settings'],
  },
  {
    target: ['./src', './App.jsx', './index.js', './renderer', './viewer'],
    from: ['./dev', './test'],
  },
];

module.exports = defineConfig([
  globalIgnores(['build', 'android', 'ios', 'server', '**/generated', '**/dist', '**/.expo']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/no-unknown-property': ['error', { ignore: ['onScrollEnd'] }],
    },
  },
  {
    files: ['*.config.js', '{scripts,bench,e2e,test,dev}/**', '**/*.test.{js,jsx}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**', '**/*.test.{js,jsx}'], languageOptions: { globals: globals.jest } },
  {
    files: ['{src,renderer,viewer}/**/*.{js,jsx}', 'App.jsx', 'index.js'],
    ignores: ['**/*.test.{js,jsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web'], Property[key.name='web']",
          message: 'Production code must not test for the web platform; use an adapter.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{js,jsx}', 'App.jsx'],
    ignores: ['src/adapters/**', 'src/widgets/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: DEVICE_MODULES, message: 'Import device modules in src/adapters.' }],
        },
      ],
    },
  },
]);
