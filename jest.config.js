function buildProject(platform) {
  // `watchPlugins` is a global option, and Jest warns when a project has it.
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);

  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
    testMatch: ['**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupTests.js'],
  };
}

module.exports = {
  // The fault tests render no screens, so one preset is enough for them.
  projects: [
    buildProject('ios'),
    { ...buildProject('android'), testPathIgnorePatterns: ['<rootDir>/tests/faults'] },
  ],
  globalSetup: '<rootDir>/tests/support/globalSetup.js',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.js',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
