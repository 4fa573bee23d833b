import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js'];
const APP_FILES = ['index.js', 'App.js', 'src/**', 'common/**'];

// A file in `target` cannot import a file in `from`.
const IMPORT_ZONES = [
  {
    target: ['./index.js', './App.js', './src', './server', './common'],
    from: ['./dev', './test', './bench'],
  },
  { target: './common', from: ['./src', './server'] },
  { target: './src', from: './server' },
  { target: './server', from: './src' },

  { target: ['./App.js', './src/!(platform)/**'], from: './src/platform' },
  { target: ['./src/screens', './src/components'], from: ['./src/api', './src/sync'] },
  { target: './src/!(screens|navigation)/**', from: './src/screens' },
  {
    target: ['./src/api', './src/sync', './src/utils'],
    from: ['./src/components', './src/context', './src/hooks'],
  },

  { target: './server/routes', from: ['./server/models', './server/services'] },
  { target: ['./server/controllers', './server/middleware'], from: './server/routes' },
  {
    target: ['./server/services', './server/models'],
    from: ['./server/routes', './server/controllers', './server/middleware'],
  },
  { target: './server/models', from: './server/services' },
];

// Node and Chromium have these and Hermes does not, so no test would detect their use.
const MISSING_HERMES_GLOBALS = [
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
  'Buffer',
];
const MISSING_HERMES_PROPERTIES = [
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { property: 'toSorted' },
];

export default defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'coverage']),
  eslint.configs.recommended,
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    // npm hoists packages, so an undeclared one would first fail in a server-only install.
    ignores: ['{common,server}/**/*.test.js'],
    rules: { 'import/no-extraneous-dependencies': 'error' },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...MISSING_HERMES_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
    },
  },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'server/**', 'test/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    ...jestPlugin.configs['flat/recommended'],
    files: ['test/**', ...TEST_FILES],
  },
]);
