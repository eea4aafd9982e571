const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const PRODUCT_PATHS = ['./app', './modules', './components', './state', './lib', './index.tsx'];

const IMPORT_ZONES = [
  { target: PRODUCT_PATHS, from: ['./dev', './tests', './e2e'] },
  { target: ['./components', './state', './lib'], from: './modules' },
  { target: ['./state', './lib'], from: './components' },
  { target: ['./modules', './components', './state', './lib'], from: './app' },
  { target: './modules/*/{data,logic}/**', from: './modules/*/ui/**' },
  {
    target: './modules/*/logic/**',
    from: ['./modules/*/data/**', './components/**', './state/**'],
  },
];

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'lib/api/generated/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // tsc checks what these rules check, without parsing every dependency again.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: tseslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
