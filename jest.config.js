// Expo's fetch needs its native module. React Native's own fetch can reach a real server from Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];

function createPlatformProject(platform) {
  return {
    roots,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setupNativeModules.ts',
      '<rootDir>/test/setupTestingLibrary.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core to the main process, which only waits.
  maxWorkers: '100%',
  projects: [
    {
      roots,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/test/sync/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
