// The recorder drives the app's screens, which run only under Jest.
const { projects, ...sharedOptions } = require('../../../jest.config');
const { ROOT_DIRECTORY } = require('../../../scripts/environment');

module.exports = {
  ...sharedOptions,
  ...projects[0],
  rootDir: ROOT_DIRECTORY,
  testMatch: ['**/recordFixtures.js'],
  globalSetup: require.resolve('./globalSetup'),
};
