const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The directories under src/ that each one may import. */
const ALLOWED_IMPORTS = {
  schedule: [],
  ports: ['schedule'],
  requests: ['schedule', 'ports'],
  db: ['schedule', 'ports'],
  i18n: ['schedule', 'ports'],
  formats: ['schedule', 'ports', 'requests', 'i18n'],
  device: ['schedule', 'ports'],
  ui: ['schedule', 'ports', 'i18n'],
  store: ['schedule', 'ports', 'requests', 'db', 'formats', 'i18n'],
  screens: ['schedule', 'ports', 'requests', 'formats', 'i18n', 'store', 'ui'],
};

const NATIVE_MODULES = [
  'expo-*',
  '!expo-status-bar',
  'llama.rn',
  'burnt',
  'react-native-view-shot',
  '@dr.pogodin/*',
  '@react-native-community/*',
];

module.exports = defineConfig([
  {
    ignores: ['**/dist', '**/.expo', 'build', '.venv', 'ios', 'android', 'test-results', '**/*.generated.*'],
  },
  expoConfig,
  {
    rules: {
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test'] },
            { target: './src/*.{ts,tsx}', from: './src/device' },
            ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
              target: `./src/${directory}`,
              from: './src',
              except: [directory, ...allowedDirectories].map((name) => `./${name}`),
            })),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'crypto',
        'Temporal',
        'document',
        'window',
        'Buffer',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatRange'].map((property) => ({
          property,
          message: 'Hermes lacks it.',
        })),
        {
          object: 'Intl',
          allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
          message: 'Hermes lacks it.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Use the Start or End property, which mirrors in right-to-left layouts.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: NATIVE_MODULES }] },
  },
  {
    files: ['src/screens/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: NATIVE_MODULES,
          paths: [
            {
              name: 'react-native',
              importNames: ['Text', 'Button', 'Alert', 'Switch'],
              message: 'Use the themed control in src/ui, or the dialogs port.',
            },
          ],
        },
      ],
    },
  },
]);
