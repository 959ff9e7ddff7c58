import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import imports from 'eslint-plugin-import';
import typescript from 'typescript-eslint';
import { zones } from './scripts/importOrder.js';

const forbid = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'app/android/', 'app/ios/']),
  { files: ['app/**'], extends: [expo] },
  // Expo's config brings the same plugin to the app.
  { files: ['{core,server}/**'], plugins: { import: imports } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['core/**/*.ts', 'server/**/*.ts'],
    ignores: [...TESTS, 'server/drizzle.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      ...forbid(
        { group: ['@gym-finder/server', '**/server/**'], message: 'The app imports only core.' },
        {
          group: ['zod', '@gym-finder/core/contract/*', '!@gym-finder/core/contract/refusals'],
          allowTypeImports: true,
          message: 'Zod would add 740 KB to the bundle, so import only types from the contract.',
        },
      ),
    },
  },
  {
    files: ['server/**/*.ts'],
    rules: forbid({
      group: ['@gym-finder/app', '**/app/**'],
      message: 'The server imports only core.',
    }),
  },
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: {
      ...forbid({
        group: ['node:*', '@gym-finder/*', '**/app/**', '**/server/**'],
        message: 'Core does no I/O and depends on neither side.',
      }),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: 'Core is given the time and its ids.',
        },
      ],
    },
  },
  {
    files: ['{app,core,server}/**/*.{ts,tsx}'],
    ignores: TESTS,
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js', '.json'] } } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
);
