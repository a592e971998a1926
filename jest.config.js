const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const PHONE_TEST_DIRECTORIES = ['<rootDir>/test/screens/', '<rootDir>/test/services/'];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PHONE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts?(x)`),
    moduleNameMapper,
    clearMocks: true,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.ts'],
  };
}

module.exports = {
  // The first screen test of a file also compiles the routes.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: PHONE_TEST_DIRECTORIES,
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/test/support/setupStorage.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
