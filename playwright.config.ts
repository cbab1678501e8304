import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/tools/findChromium';
import { getDatabaseUrl } from './dev/tools/serverEnvironment';

// Differs from the ports and database of `npm run dev`, so that both can run together.
const DEV_ENVIRONMENT = {
  DATABASE_URL: getDatabaseUrl('coldtrail_browser_test'),
  DEV_API_PORT: '8100',
  DEV_APP_PORT: '8181',
  DEV_MAIL_PORT: '1125',
  EXPO_UNSTABLE_HEADLESS: '1',
};
const baseURL = `http://localhost:${DEV_ENVIRONMENT.DEV_APP_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  outputDir: 'output/playwright',
  globalSetup: './e2e/support/loadScenarios.ts',
  globalTeardown: './e2e/support/deleteBrowserTestData.ts',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: process.env.CI !== undefined,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run dev',
    env: DEV_ENVIRONMENT,
    url: baseURL,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
