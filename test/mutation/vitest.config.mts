import path from 'node:path';
import { defineConfig } from 'vitest/config';
import { looseningChecks } from './serverMutants';

const eachPart = {
  globalSetup: ['test/mutation/backend.ts'],
  fileParallelism: false,
  testTimeout: 30_000,
  hookTimeout: 90_000,
  expect: { poll: { timeout: 5000 } },
};
const setupFiles = ['test/support/stack.ts', 'test/support/seeded.ts'];

export default defineConfig({
  root: path.resolve(import.meta.dirname, '../..'),
  test: {
    silent: true,
    // A mutant may leave a promise to fail after its test has.
    dangerouslyIgnoreUnhandledErrors: true,
    // These cost the most, and are not about permissions.
    testNamePattern: /^(?!.*(malformed input|in any order of))/,
    projects: [
      {
        test: { ...eachPart, name: 'rules', include: ['test/mutation/rules.ts'], setupFiles },
      },
      {
        plugins: [looseningChecks],
        test: {
          ...eachPart,
          name: 'server',
          include: ['test/mutation/server.ts'],
          setupFiles: ['test/mutation/switches.ts', 'test/mutation/ownPorts.ts', ...setupFiles],
        },
      },
    ],
  },
});
