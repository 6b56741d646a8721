const expoPreset = require('jest-expo/jest-preset');

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/|server/)?dist/'],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
  // Global lookups are slow in Jest's sandbox, and the color math calls Math in its inner loops.
  sandboxInjectedGlobals: ['Math'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/{benchmarks,constants,dev,scripts,store,utils}/**/*.spec.ts'],
    },
    { ...nodeOptions, displayName: 'server', testMatch: ['<rootDir>/server/**/*.spec.ts'] },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{hooks,services}/**/*.spec.ts', '<rootDir>/**/*.spec.tsx'],
      setupFiles: ['<rootDir>/test/mock-native-modules.ts'],
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(uuid|'),
      ),
    },
  ],
};
