const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

module.exports = {
  projects: [{ displayName: 'logic', roots: ['<rootDir>/src'], testMatch: ['**/*.test.ts'], moduleNameMapper }],
};
