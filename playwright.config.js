const { defineConfig } = require('@playwright/test');

const { API_PORT, API_URL, PORTAL_PORT, PREVIEW_PORT, PREVIEW_URL } = require('./e2e/support/urls');
const { findChromium } = require('./scripts/findChromium');

const TOURS = { testDir: 'e2e/screenshots', testMatch: '*.screens.js', timeout: 300_000 };

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', ...TOURS },
    { name: 'axe', ...TOURS, grep: /light regular/ },
  ],
  webServer: [
    {
      command: `npx sirv build/preview --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
    {
      command: `node scripts/startTestServer.mjs ${API_PORT} ${PORTAL_PORT}`,
      url: `${API_URL}/health`,
      timeout: 120_000,
    },
  ],
});
