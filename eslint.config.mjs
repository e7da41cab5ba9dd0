import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

const SOURCE_DIRECTORY = './apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/*/tests/**', 'e2e/**'];

// A directory may import only from its own layer and the layers after it.
const LAYERS = [
  ['app'],
  ['features'],
  ['sync', 'components'],
  ['hooks', 'store'],
  ['db', 'api', 'services', 'domain', 'theme'],
];

const getPaths = (directories) =>
  directories.map((directory) => `${SOURCE_DIRECTORY}/${directory}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getPaths(layer),
  from: getPaths(LAYERS.slice(0, index + 1).flat()),
}));

// TypeScript, Node and Chromium have these, so only a phone would show the crash.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'crypto' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

const LARGE_INDEX_MODULES = ['date-fns', 'date-fns-tz'].map((name) => ({
  name,
  message: `Import ${name}/<function>. Metro would bundle the whole package.`,
}));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.venv',
    '**/expo-env.d.ts',
    'apps/mobile/drizzle',
    `${SOURCE_DIRECTORY}/api/generated`,
  ]),
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    settings: {
      'import/internal-regex': '^@(tests|dev)?/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            'internal',
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package, which is slow, and tsc checks the same.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptConfigs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...layerZones, { target: './apps', from: './dev' }],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', ...LARGE_INDEX_MODULES],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
);
