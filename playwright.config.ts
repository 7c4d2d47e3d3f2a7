import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

const BUILD_URL = 'http://localhost:8090';
/** Set it to the address of `npm run dev` to test without a production build. */
const runningServerUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: runningServerUrl ?? BUILD_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: runningServerUrl
    ? undefined
    : { command: 'npm run web:build && npm run web:serve', url: BUILD_URL, timeout: 600_000 },
});
