import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test,scripts,benchmarks}/**/*.test.ts'],
    // The first test of a file also creates and migrates its database.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
