const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Expected dates and times in tests are written in this zone.
process.env.TZ = 'Europe/Istanbul';

// These packages ship ES modules, JSX or Flow.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@firebase',
  '@gorhom',
  '@likashefqet',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'expo',
  'firebase/',
  'immer',
  'jest-expo',
  'marked',
  'p-map',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/selectWorkerBackend.js', '<rootDir>/tests/support/limitStackTraces.js'],
  // No test sees another's calls, and the recorded arguments do not keep stopped apps in memory.
  clearMocks: true,
  // Reading a global is slow in Jest's sandbox, and React and the Firestore clients read these most.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
};

// `.test.js` runs in Node; `.test.jsx` runs on both phone presets.
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.js'],
  // `npm run test:interop` runs these with Node's own test runner.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/interop/'],
  transform: { '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }] },
  transformIgnorePatterns: ['/node_modules/(?!marked|p-map)'],
};

function createPhoneProject(displayName, { watchPlugins, ...preset }) {
  // With the engine that Metro names, Babel compiles as it does for the phone, and not down to ES5.
  const [transformerName, { caller }] = preset.transform['\\.[jt]sx?$'];
  const transformer = [transformerName, { caller: { ...caller, engine: 'hermes' } }];
  return {
    ...preset,
    ...sharedOptions,
    displayName,
    testEnvironment: '<rootDir>/tests/support/app/PhoneTestEnvironment.cjs',
    resolver: '<rootDir>/tests/support/app/resolveModule.cjs',
    testMatch: ['**/*.test.jsx'],
    transform: { ...preset.transform, '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: [
      ...sharedOptions.setupFilesAfterEnv,
      '<rootDir>/tests/support/app/setUpRuntime.js',
      '<rootDir>/tests/support/app/mockNativeModules.js',
      '<rootDir>/tests/support/app/mockCallModules.js',
    ],
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios', iosPreset), createPhoneProject('android', androidPreset)],
  filter: '<rootDir>/tests/batches/omitBatchMembers.cjs',
  testTimeout: 240000,
  // Two workers and their emulators fill two cores.
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
};
