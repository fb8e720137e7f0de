import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import i18next from 'eslint-plugin-i18next';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

import { importBoundaries } from './scripts/eslint/importBoundaries.mjs';
import { literalTextProps } from './scripts/eslint/literalTextProps.mjs';
import { restrictedApis } from './scripts/eslint/restrictedApis.mjs';

const TEST_FILES = ['test/**', '**/__tests__/**'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/public/workers',
    '**/.expo',
    'ios',
    'android',
    'coverage',
    'test-results',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended, reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An adapter over a synchronous library is async so that its errors become rejections.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['{mobile,wear}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [i18next.configs['flat/recommended'], literalTextProps],
  },
  { files: ['**/*.test.{ts,tsx}'], extends: [jest.configs['flat/recommended']] },
  [...importBoundaries, ...restrictedApis].map((config) => ({ ...config, ignores: TEST_FILES })),
);
