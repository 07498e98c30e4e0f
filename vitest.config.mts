import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    silent: 'passed-only',
    // The simulated month would log one of these for each call.
    onConsoleLog: (log) =>
      !/callable-request-verification|Failed to validate auth token|simulation cut this call off/.test(
        log,
      ),
    projects: [
      {
        test: {
          name: 'domain',
          include: ['test/domain/**/*.test.ts'],
          setupFiles: ['test/support/seeded.ts'],
        },
      },
      {
        test: {
          name: 'emulated',
          include: ['test/{rules,server}/**/*.test.ts'],
          globalSetup: ['test/support/backend.ts'],
          setupFiles: ['test/support/stack.ts', 'test/support/seeded.ts'],
          // Jobs sweep the whole database with the clock turned forward, so files take turns.
          fileParallelism: false,
          isolate: false,
          testTimeout: 90_000,
          hookTimeout: 90_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      {
        test: {
          name: 'build',
          include: ['test/build/**/*.test.ts'],
          // The production server gets ports of its own, so that it can run beside the other tests.
          env: { TONGYUAN_PORT: String(Number(process.env.TONGYUAN_PORT ?? 8500) + 10) },
          fileParallelism: false,
          testTimeout: 180_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
