const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // The phone presets would select uuid's ES module build.
    '^uuid$': require.resolve('uuid'),
  },
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.tsx'],
  };
}

module.exports = {
  // The first test of a file loads every route, which is slow on a cold transform cache.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setupLogic.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
