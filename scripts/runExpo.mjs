// Runs the Expo CLI with EXPO_ENV: `node scripts/runExpo.mjs export --platform ios`.
import { spawnSync } from 'node:child_process';

import { EXPO_ENV } from './expoEnv.mjs';

const { status } = spawnSync('npx', ['expo', ...process.argv.slice(2)], {
  env: { ...process.env, ...EXPO_ENV },
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
