const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** From the outermost layer to the innermost. A directory imports only from its own layer and later ones. */
const LAYERS = [
  ['dev'],
  ['app'],
  ['components'],
  ['hooks', 'context'],
  ['storage', 'reports', 'services', 'constants'],
  ['locales'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['server', 'training', '**/dist', '**/.expo', 'android', 'ios', '**/*.generated.ts']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['index.ts', 'registerApp.tsx'], from: 'dev' }] },
      ],
      // tsc checks these.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { typescript: typescript.plugin },
    rules: {
      'typescript/no-explicit-any': 'error',
      'typescript/no-non-null-assertion': 'error',
      'typescript/consistent-type-imports': 'error',
      'typescript/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['__tests__/**', 'e2e/**'],
    rules: { 'typescript/explicit-function-return-type': 'off', 'typescript/no-non-null-assertion': 'off' },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
