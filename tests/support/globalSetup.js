const { startTemporaryServer } = require('../../dev/lib/temporaryServer');

module.exports = async function startTestServer() {
  const server = await startTemporaryServer();
  globalThis.testServer = server;
  process.env.PRECEPTA_TEST_SERVER = JSON.stringify(server);
};
