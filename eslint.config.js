import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const apps = ['@potato/api', '@potato/mobile', '**/apps/**'];
const oneWay = 'Imports run one way: apps, then diagnosis, then core.';
const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '.cache', '.data', '**/.venv'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { process: 'readonly', console: 'readonly', module: 'writable' } },
  },
  {
    files: ['packages/core/**'],
    ignores: tests,
    rules: forbidImports([...apps, '@potato/diagnosis', 'node:*'], oneWay),
  },
  { files: ['packages/diagnosis/**'], rules: forbidImports(apps, oneWay) },
  { files: ['apps/mobile/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/{src,constants}/**'],
    ignores: tests,
    rules: {
      ...forbidImports(
        ['axios', '@potato/api', '@potato/diagnosis'],
        'Call the server from services/.',
      ),
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest'],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from constants/.',
        },
        {
          selector: "Property[key.name='fontFamily'] > Literal.value",
          message: 'Take fonts from constants/.',
        },
      ],
    },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
