import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { importZones } from './lint/layers.js';

const tests = ['**/*.test.{js,ts,tsx}', '**/test/**', 'apps/e2e/**'];
const reactRules = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((rule) => /^react(-hooks)?\//.test(rule));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.dev/', '**/.expo/', 'data/', 'data-demo/', '**/test-results/']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
      // Parsing libraries is slow.
      'import/ignore': ['node_modules'],
    },
    rules: { eqeqeq: 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.config.ts'],
    extends: [tseslint.configs.strict],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // Drizzle infers each row's type from its column builders.
    files: ['apps/api/src/db/schema/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    // Only the app has React, whose rules are slow. Playwright's fixtures must take a pattern.
    ignores: ['apps/mobile/**'],
    rules: {
      ...Object.fromEntries(reactRules.map((rule) => [rule, 'off'])),
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['apps/mobile/**', 'packages/core/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=/^(date-fns|@expo.vector-icons)$/]',
          message: 'Import by subpath: Metro would bundle the whole library.',
        },
      ],
    },
  },
  {
    ignores: tests,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['packages/core/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['node:*'], message: 'Core is pure: it does no I/O.' }] },
      ],
    },
  },
);
