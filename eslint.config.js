const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'dev/testing/**'];

/** For each directory of `src/`, the sibling directories that it must not import. */
const FORBIDDEN_LAYERS = {
  app: ['stores', 'services', 'database'],
  components: ['app', 'database'],
  stores: ['app', 'components'],
  services: ['app', 'components', 'stores', 'database'],
  database: ['app', 'components', 'stores', 'services'],
  types: ['app', 'components', 'stores', 'services', 'database'],
};

const importZones = [
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
    message: 'Imports run one way: app → components → stores → services, database → types.',
  })),
  {
    target: ['./src', './modules', './index.tsx'],
    from: ['./dev', './tests', './bench', './scripts'],
    message: 'The phone bundle must not contain development code.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'build', 'ios', 'android', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // tsc checks imported names, and these rules would parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message: "Hermes has no global Buffer. Import it from 'buffer'." },
        ...['__DEV__', 'window', 'document', 'localStorage', 'process'].map((name) => ({
          name,
          message: 'Pass what differs outside a phone through AppDependencies.',
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: "All network traffic goes through openSocket, to the user's brokers.",
        })),
      ],
    },
  },
  {
    files: ['src/{services,database,stores}/**'],
    ignores: ['src/services/device/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  // Playwright fixtures receive a callback named `use`, which is not React's hook.
  {
    files: ['tests/{e2e,journeys}/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
