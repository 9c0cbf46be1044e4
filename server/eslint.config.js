import javascript from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts'];
const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|scripts|benchmarks)/',
  message: 'Release code must work with dev/ and test/ deleted.',
};
const INFRASTRUCTURE_IMPORTS = {
  regex: '^(express|pg|drizzle-orm)(/|$)|^(\\.\\./)+(db|http|modules)/',
  message: 'imaging/, recommender/ and wardrobe/ use neither HTTP nor SQL.',
};

export default defineConfig(
  { ignores: ['dist', '.data', 'coverage'] },
  javascript.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS] }] },
  },
  {
    files: ['src/{imaging,recommender,wardrobe}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, INFRASTRUCTURE_IMPORTS] }],
    },
  },
  {
    files: [...TEST_FILES, 'test/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // A fake implements an asynchronous interface without waiting for anything.
      '@typescript-eslint/require-await': 'off',
      // supertest's response bodies and Vitest's asymmetric matchers have the type `any`.
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
);
