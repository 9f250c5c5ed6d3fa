const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['sync'],
  ['services'],
  ['store'],
  ['utils', 'i18n', 'constants'],
];

const TEST_FILES = ['**/__tests__/**', 'tests/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: [...LAYERS.slice(0, index + 1).flat(), 'adapters'].map((directory) => `./src/${directory}`),
}));
const developmentZone = {
  target: ['./src', './App.js', './index.js', './scripts'],
  from: ['./dev', './tests', './bench'],
};

module.exports = defineConfig([
  globalIgnores(['server/target/', '**/.local/', '**/.expo/', 'ios/', 'android/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'id-length': ['error', { exceptions: ['_'], properties: 'never' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js', 'scripts/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', 'axios'] },
  },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'scripts/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
