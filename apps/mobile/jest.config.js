const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
  '^@dev/(.*)$': '<rootDir>/../../dev/$1',
};

// No screen branches on the platform, so to keep CI short only these run as Android too.
const ANDROID_TEST_PATTERNS = [
  '<rootDir>/src/{components,services}/**/*.test.tsx',
  '<rootDir>/src/features/*/{auth,today,scan,lifts,checklist,job-sheet}.test.tsx',
];

/** Runs the *.test.tsx files, which need React Native, as `platform`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/platform-environment.js',
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/platform-setup.js'],
    moduleNameMapper,
  };
}

module.exports = {
  globalSetup: '<rootDir>/tests/global-setup.ts',
  globalTeardown: '<rootDir>/tests/global-teardown.ts',
  // A file's first screen test also compiles the app.
  testTimeout: 180_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      // For a server, babel-preset-expo leaves `process.env` as it is.
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { caller: { isServer: true } }],
      },
      moduleNameMapper,
    },
    createPlatformProject('ios'),
    { ...createPlatformProject('android'), testMatch: ANDROID_TEST_PATTERNS },
  ],
};
