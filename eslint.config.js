const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A layer imports only from the layers before it.
const LAYERS = ['constants', 'locales', 'lib', 'hooks', 'components', 'screens', 'navigation'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `mobile/${layer}`,
  from: LAYERS.slice(index + 1).map((higherLayer) => `mobile/${higherLayer}`),
}));

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'test-results',
    'dev/browser/public',
    'mobile/lib/api/generated.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/internal-regex': '^@(dev)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These rules parse every imported package to find what tsc already reports.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Playwright reads a fixture's dependencies from its object pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: 'mobile', from: 'dev' }, ...layerZones] },
      ],
    },
  },
]);
