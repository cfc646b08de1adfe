const expoConfig = require('eslint-config-expo/flat');
const jsxA11y = require('eslint-plugin-jsx-a11y');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const importBoundaries = require('./scripts/eslint/importBoundaries');
const phoneRestrictions = require('./scripts/eslint/phoneRestrictions');
const { TEST_FILES } = require('./scripts/eslint/filePatterns');

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'functions/lib', 'dev/.data']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules', '\\.(css|json|png|inkdata|inktiles)$'] },
    // The compiler checks these, and much faster.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    // This project holds the tests and the sources, so one program serves every file.
    languageOptions: {
      parserOptions: { project: 'tests/tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.tsx'],
    plugins: { 'jsx-a11y': jsxA11y },
    rules: {
      'jsx-a11y/aria-props': 'error',
      'jsx-a11y/aria-proptypes': 'error',
      'jsx-a11y/aria-role': ['error', { allowedInvalidRoles: ['summary'] }],
    },
  },
  {
    // Each of these files gives its reason for calling `require`.
    files: ['dev/index.tsx', 'domain/src/moderation/slurs.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importBoundaries,
  phoneRestrictions,
]);
