const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const PHONE_TEST_DIRECTORIES = ['<rootDir>/test/screens/', '<rootDir>/test/services/'];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PHONE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts?(x)`),
    moduleNameMapper,
  };
}

module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: PHONE_TEST_DIRECTORIES,
      moduleNameMapper,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
