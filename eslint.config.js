const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const ban = (regex, message) => ({ regex, message });
const fakes = ban('(^|/)(dev|test)/', 'The product imports nothing from dev/ or test/.');
const server = ban('^firebase-|\\./functions/', 'The app reaches the server through services/.');
const firebase = ban('^firebase(/|$)', 'Only src/services imports firebase.');
const react = ban('^(react|expo|@react|@expo)', 'This layer knows nothing of the app.');
const upwards = ban('/(screens|components|hooks|navigation)/', 'Services lie below the screens.');
const bareTaps = {
  ...ban('^react-native(-gesture-handler)?$', 'Use Tappable, which counts a double tap once.'),
  importNamePattern: '^(Pressable|Touchable|Button)',
};

const layer = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [fakes, ...patterns] }] },
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The compiler and the test runners check these, and know about platform files.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Playwright's fixtures call a function named `use`, and must destructure even nothing.
  {
    files: ['test/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },

  // Imports run one way: screens → services → domain, and functions → domain.
  layer(['App.tsx', 'index.ts', 'src/**'], server, firebase, bareTaps),
  layer(['src/services/**'], server, upwards),
  layer(['domain/**'], server, firebase, react, ban('\\./src/', 'The domain imports no app code.')),
  layer(
    ['functions/**'],
    firebase,
    react,
    ban('\\.\\./\\.\\./src/', 'The server imports no app code.'),
  ),
  layer(
    ['functions/src/**'],
    firebase,
    react,
    ban('/(src|connectors)(/|$)', 'The server knows gateways as interfaces only.'),
  ),
]);
