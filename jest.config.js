const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@notifee',
  '@react-navigation',
  '@shopify',
  'nativewind',
  'standard-navigation',
];

// Jest has no phone network stack, so the Firebase SDK reaches the emulators with its Node builds.
const firebaseForNode = ['app', 'auth', 'firestore', 'functions']
  .flatMap((name) => [`firebase/${name}`, `@firebase/${name}`])
  .concat('@firebase/util')
  // Auth needs only fetch, and so keeps its React Native build.
  .filter((name) => name !== '@firebase/auth')
  .map((name) => [`^${name}$`, require.resolve(name)]);

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test/app'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/test/app/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
  moduleNameMapper: {
    ...Object.fromEntries(firebaseForNode),
    '\\.css$': '<rootDir>/test/app/noStyles.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/plugin/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 90_000,
  maxWorkers: 2,
  forceExit: true,
};
