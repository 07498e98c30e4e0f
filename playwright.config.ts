import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium';

// The emulator scans a collection for every query, so a whole estate's data would slow other tests.
const wholeEstate = /3,000 households/;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/webApp.ts',
  projects: [
    { name: 'screens', grepInvert: wholeEstate },
    {
      name: 'whole estate',
      grep: wholeEstate,
      dependencies: ['screens'],
      workers: 1,
      timeout: 300_000,
    },
  ],
  reporter: 'list',
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
