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

const expoOptions = {
  ...sharedOptions,
  setupFiles: ['<rootDir>/test/mock-native-modules.ts'],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|'),
  ),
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
      ...expoOptions,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{hooks,services}/**/*.spec.ts', '<rootDir>/**/*.spec.tsx'],
    },
    {
      ...expoOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      // Unlike the default preset, this one expects a Babel configuration file.
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            presets: ['babel-preset-expo'],
            caller: { name: 'metro', bundler: 'metro', platform: 'android' },
          },
        ],
      },
      testMatch: ['<rootDir>/bootstrap/*.spec.tsx'],
    },
  ],
};
