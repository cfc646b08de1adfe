const { availableParallelism } = require('node:os');
const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Keeps Node's fetch in place: Expo's replacement needs a native module to reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Package name prefixes. The first group needs the app's Babel presets. The second only publishes
// ES modules, which Sucrase converts many times faster.
const BABEL_PACKAGES = '@expo|expo|@react-native|react-native|nativewind|standard-navigation';
const ES_MODULE_PACKAGES = '@firebase/|firebase/|jose/|lucide-react-native/|uuid/';

const INSTALL_XHR_PATH = '<rootDir>/tests/support/jest/installXmlHttpRequest.ts';

const assetTransform = {
  '\\.(inkdata|inktiles|css)$': '<rootDir>/tests/support/jest/assetPathTransformer.js',
};
const esModuleTransform = {
  [`/node_modules/(${ES_MODULE_PACKAGES})`]: ['@sucrase/jest-plugin', { transforms: ['imports'] }],
};
const baseProject = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: [
    '<rootDir>/dev/emulators/environment.ts',
    '<rootDir>/tests/support/jest/disableFetchKeepAlive.ts',
  ],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...baseProject,
    displayName,
    testMatch,
    transform: { '\\.tsx?$': '@sucrase/jest-plugin', ...assetTransform },
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpCleanup.ts'],
  };
}

/**
 * Loads the React Native builds of the Firebase SDK, which listen over WebChannel. The Node build
 * listens over gRPC, where the emulator corrupts a stream that two commits notify at once. That is
 * the likely cause of commits of other tests failing with UNKNOWN.
 */
function createEmulatorProject(displayName, testMatch) {
  const project = createNodeProject(displayName, testMatch);
  return {
    ...project,
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    transform: { ...esModuleTransform, ...project.transform },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
    setupFilesAfterEnv: [INSTALL_XHR_PATH, ...project.setupFilesAfterEnv],
  };
}

function createPhoneProject(displayName, preset, testMatch) {
  // `watchPlugins` is a global option, which Jest rejects inside a project.
  const { watchPlugins, ...presetOptions } = preset;
  return {
    ...presetOptions,
    displayName,
    testMatch,
    moduleNameMapper: { ...preset.moduleNameMapper, ...baseProject.moduleNameMapper },
    transform: { ...esModuleTransform, ...preset.transform, ...assetTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${BABEL_PACKAGES}|${ES_MODULE_PACKAGES})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: [...preset.setupFiles, ...baseProject.setupFiles],
    setupFilesAfterEnv: [
      INSTALL_XHR_PATH,
      '<rootDir>/tests/support/jest/setUpPhone.ts',
      '<rootDir>/tests/support/jest/setUpCleanup.ts',
    ],
  };
}

const SCREEN_TESTS = ['<rootDir>/tests/{acceptance,screens}/**/*.test.tsx'];
// No screen differs between the platforms enough to justify running every test twice.
const ANDROID_SCREEN_TESTS = [
  '<rootDir>/tests/acceptance/**/*.test.tsx',
  '<rootDir>/tests/screens/{navigation,rooms}.test.tsx',
];

module.exports = {
  // More workers would only queue up in the emulators, which they all share.
  maxWorkers: Math.min(3, availableParallelism()),
  // A worker keeps memory from each rendered app, and would pass Node's heap limit in a whole run.
  workerIdleMemoryLimit: '2GB',
  // A function's first call starts a worker, and a contended transaction can take 30 s.
  testTimeout: 120_000,
  // The Firebase SDKs keep retry timers running after their apps are deleted.
  forceExit: true,
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{domain,functions,scripts,src,dev,benchmarks}/**/*.test.ts',
      '<rootDir>/*.test.ts',
    ]),
    createNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    createEmulatorProject('functions', ['<rootDir>/tests/{functions,sync}/**/*.test.ts']),
    createPhoneProject('ios', iosPreset, [...SCREEN_TESTS, '<rootDir>/src/**/*.test.tsx']),
    createPhoneProject('android', androidPreset, ANDROID_SCREEN_TESTS),
  ],
};
