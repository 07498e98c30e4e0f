import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import '../support/stack';

const run = promisify(execFile);
const env = {
  ...process.env,
  NODE_ENV: 'production',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_SERVER_URL: 'https://estate.example',
};

// Source maps name every file that went into a bundle.
beforeAll(async () => {
  await run('npm', ['run', 'build:app', '--', '--source-maps', '--no-minify'], { env });
  await run('npm', ['run', 'build', '--workspace', 'functions', '--', '--sourcemap']);
});

test.each([
  ['Android', 'dist/_expo/static/js/android', 'src/screens/bills/BillsScreen.tsx'],
  ['iOS', 'dist/_expo/static/js/ios', 'src/screens/bills/BillsScreen.tsx'],
  ['web', 'dist/_expo/static/js/web', 'src/screens/bills/BillsScreen.tsx'],
  ['functions', 'functions/lib', 'src/payments/settle.ts'],
])('the %s bundle holds the product and nothing from dev/ or test/', (_, folder, productFile) => {
  const contentsOf = (ending) =>
    readdirSync(folder)
      .filter((name) => name.endsWith(ending))
      .map((name) => readFileSync(`${folder}/${name}`, 'utf8'));
  const sources = contentsOf('.map')
    .flatMap((map) => JSON.parse(map).sources)
    .filter((source) => !source.includes('node_modules'));

  expect(sources.some((source) => source.endsWith(productFile))).toBe(true);
  expect(sources.filter((source) => /(^|\/)(dev|test)\//.test(source))).toEqual([]);
  expect(
    /demo-tongyuan|stand-in secret|signInAs\b/.exec(contentsOf('.js').join())?.[0],
  ).toBeUndefined();
});
