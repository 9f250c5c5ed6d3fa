const { startWebApp } = require('../browser/webApp');

module.exports = async function startTestWebApp() {
  const { appUrl, server, stopWebApp } = await startWebApp();
  process.env.PRECEPTA_TEST_APP_URL = appUrl;
  process.env.PRECEPTA_TEST_SERVER = JSON.stringify(server);
  return stopWebApp;
};
