const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A directory may import only from its own layer and from the layers after it.
const LAYERS = [
  ['src/screens'],
  ['src/components', 'src/hooks', 'src/contexts'],
  ['src/sync'],
  ['src/db', 'src/api'],
  ['src/domain'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'benchmarks/**'];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run from screens to components and hooks, sync, db and api, then domain.',
}));

const releaseZone = {
  target: ['index.ts', 'App.tsx', 'src', 'modules'],
  from: ['dev', 'test', 'e2e', 'server'],
  message: 'Release code receives stand-ins from an entry point and never imports them.',
};

module.exports = defineConfig(
  {
    ignores: [
      'server',
      'src/generated',
      '**/dist',
      '**/.expo',
      'test-results',
      'playwright-report',
    ],
  },
  expoConfig,
  {
    // TypeScript reports these, and each rule would parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
    },
  },
);
