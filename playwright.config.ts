import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium';

// The emulator scans a collection for every query, so a whole estate's data would slow other tests.
const wholeEstate = /3,000 households/;
const rough = process.env.ROUGH;

function specsToRun() {
  if (rough === 'outage') return { testMatch: /outage\.spec/ };
  // The tour taps nothing, and the other two bring about failures of their own.
  const unfit = /(outage|tour|afternoon|mishaps)\.spec/;
  if (rough === 'double-tap') return { testIgnore: unfit };
  if (rough) return { testIgnore: [unfit, /everyButton\.spec/] };
  return { testIgnore: /(outage|rareErrands|everyButton)\.spec/ };
}

export default defineConfig({
  testDir: 'test/e2e',
  ...specsToRun(),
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
  reporter: rough ? [['list'], ['./test/e2e/rough/unreached.ts']] : 'list',
  // That mode counts every document, so no other test may add one meanwhile.
  workers: rough === 'lost-answers' ? 1 : 2,
  fullyParallel: true,
  forbidOnly: true,
  timeout: rough ? 600_000 : 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
