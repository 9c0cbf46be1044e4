// The app's data layer against the real server. FIRST_SEED and SEED_COUNT select the simulations.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/sync'],
  testMatch: ['**/*.test.ts'],
  globalSetup: '<rootDir>/test/sync/startDevServer.ts',
  testTimeout: 180_000,
};
