import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './harness/chromium';

export default defineConfig({
  testDir: '.',
  globalSetup: './harness/global-setup.ts',
  outputDir: process.env.BROWSER_RESULTS_DIRECTORY ?? '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
