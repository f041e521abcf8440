const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** The directories of `src`, from the top. A layer imports only from itself and from the layers below it. */
const LAYERS = [['app'], ['components'], ['hooks', 'context'], ['services'], ['constants', 'text'], ['sstv']];

const getSourcePath = (directory) => `./src/${directory}`;

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(getSourcePath),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(getSourcePath),
    message: 'Imports point one way; see docs/architecture.md.',
  })),
  { target: './src/sstv/dsp', from: './src/sstv', except: ['./dsp'], message: 'DSP blocks know nothing about SSTV.' },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './e2e', './scripts'],
    message: 'Development code stays out of the shipped app.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'ios', 'android', 'dev/public', 'e2e/output']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // TypeScript checks these, and the rules parse every imported package to do so.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**', ...TEST_FILES], languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
    },
  },
  {
    files: ['src/sstv/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'The codec imports only its own files, by relative path.' }] },
      ],
    },
  },
  {
    files: ['src/app/**', 'src/components/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use a colour from constants/theme.' },
      ],
    },
  },
]);
