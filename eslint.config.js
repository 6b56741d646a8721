const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory may import only from the rows below its own. */
const LAYERS = [
  ['bootstrap'],
  ['app'],
  ['components'],
  ['hooks'],
  ['store', 'context', 'services'],
  ['utils', 'modules'],
];
const BASE_DIRECTORIES = ['types', 'constants'];
const APP_DIRECTORIES = [...LAYERS.flat(), ...BASE_DIRECTORIES];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks', 'scripts'];
const TEST_FILES = ['**/*.spec.{ts,tsx}', 'e2e/**', 'test/**'];

function excludeNames(names, excludedNames) {
  return names.filter((name) => !excludedNames.includes(name));
}

const importZones = [
  ...LAYERS.flatMap((layer, index) =>
    layer.map((target) => ({
      target,
      from: [...excludeNames(LAYERS.slice(0, index + 1).flat(), [target]), 'server'],
    })),
  ),
  { target: BASE_DIRECTORIES, from: [...LAYERS.flat(), 'server'] },
  { target: excludeNames(APP_DIRECTORIES, ['services', 'modules']), from: 'modules' },
  { target: 'server', from: excludeNames(LAYERS.flat(), ['utils']) },
  { target: [...APP_DIRECTORIES, 'server', 'index.tsx'], from: TOOLING_DIRECTORIES },
  { target: 'scripts', from: 'dev' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    rules: {
      // TypeScript reports these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['utils/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native|node:|axios|zustand)',
              message: 'utils/ is pure TypeScript: no React, Expo or I/O.',
            },
          ],
        },
      ],
    },
  },
]);
