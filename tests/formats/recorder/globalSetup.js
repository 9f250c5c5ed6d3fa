const { seedDatabase } = require('../../../dev/seed');
const startTestServer = require('../../support/globalSetup');

module.exports = async function startSeededServer() {
  await startTestServer();
  await seedDatabase(globalThis.testServer);
};
