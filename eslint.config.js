const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const hermesRules = require('./eslint.hermes');

// Imports run down this list, never up.
const LAYERS = [
  ['index.ts'],
  ['app'],
  ['components'],
  ['contexts', 'hooks'],
  ['lib/services.ts', 'lib/deviceServices.ts', 'lib/changes.ts'],
  ['lib/registration', 'lib/sync', 'lib/session'],
  ['lib/platform'],
  ['lib/dependencies.ts'],
  ['lib/storage', 'lib/api'],
  ['constants', 'utils'],
  ['lib/domain'],
  ['data'],
];
const APP = LAYERS.flat();
const APP_FILES = APP.map((path) => (path.endsWith('.ts') ? path : `${path}/**`));
const SHARED_WITH_SERVER = ['constants', 'utils', 'lib/domain', 'data'];

const zones = [
  ...LAYERS.slice(1).map((layer, above) => ({ target: layer, from: LAYERS.slice(0, above + 1).flat() })),
  // Uploads and pulls need the session, so it can't need them.
  { target: 'lib/session', from: 'lib/sync' },
  // Use cases get native services only as `Dependencies`.
  { target: ['lib/registration', 'lib/sync', 'lib/session'], from: 'lib/platform' },
  { target: APP, from: ['server', 'tests', 'bench', 'scripts'] },
  { target: 'server', from: [...APP.filter((path) => !SHARED_WITH_SERVER.includes(path)), 'tests', 'bench'] },
];

const FRAMEWORKS = ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*', '@sentry/*'];

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    // An error's text can hold patient data.
    files: APP_FILES,
    rules: { 'no-console': 'error' },
  },
  { files: APP_FILES, ignores: ['**/*.web.ts', '**/*.web.tsx'], rules: hermesRules },
  {
    files: ['data/**', 'lib/{domain,storage,api,registration,sync,session}/**', 'lib/{services,dependencies}.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [...FRAMEWORKS, 'node:*'] }] },
  },
  {
    files: ['*.js', '**/*.cjs', 'scripts/**', 'plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
]);
