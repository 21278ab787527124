// Exports both phone bundles and generates both native projects, then checks what they hold.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/native';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|bench)\/|node_modules\/(tesseract|idb-keyval|react-native-web\/)/;
const REQUIRED_PROJECT_TEXTS = {
  'android/app/src/main/AndroidManifest.xml': [
    'android:allowBackup="false"',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.intent.action.SEND',
    '.widget.GarageWidget',
  ],
  'android/app/src/main/res/xml/widgetprovider_garagewidget.xml': [
    'android:updatePeriodMillis="1800000"',
  ],
  'ios/Criss/Info.plist': [
    'NSFaceIDUsageDescription',
    'NSCameraUsageDescription',
    'UTExportedTypeDeclarations',
    'BGTaskSchedulerPermittedIdentifiers',
  ],
  'ios/ExpoWidgetsTarget/GarageWidget.swift': ['systemMedium'],
};

const runExpo = (...expoArguments) =>
  execFileSync(process.execPath, ['scripts/runExpo.mjs', ...expoArguments], { stdio: 'inherit' });

function checkBundle(platform) {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8'));

  assert(
    sources.includes(`/src/widgets/registerWidget.${platform}.js`),
    `${platform} bundle must hold its widget`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

runExpo(
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--source-maps',
  'external',
  '--no-bytecode',
  '--output-dir',
  OUTPUT_DIRECTORY,
);
checkBundle('android');
checkBundle('ios');

runExpo('prebuild', '--no-install');
for (const [filePath, texts] of Object.entries(REQUIRED_PROJECT_TEXTS)) {
  const content = readFileSync(filePath, 'utf8');
  for (const text of texts) assert(content.includes(text), `${filePath} must contain ${text}`);
}
console.log('Both native projects hold their widget, permissions and file handlers.');
