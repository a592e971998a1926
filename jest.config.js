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
  // A screen test renders the whole app, which takes seconds on a busy machine.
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
