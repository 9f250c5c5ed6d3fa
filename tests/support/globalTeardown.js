module.exports = async function removeTestServer() {
  await globalThis.testServer.removeServer();
};
