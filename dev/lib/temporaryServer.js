const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { buildDatabaseUrl, checkDatabaseServer, dropDatabase } = require('./database');
const { runServerCommand, startServer } = require('./server');
const { buildServer } = require('../../scripts/runCargo');

function printServerError(entry) {
  if (entry.level === 'ERROR') console.error('precepta-server:', JSON.stringify(entry));
}

/** Starts the real server on a free port and a new database. `removeServer` removes both. */
async function startTemporaryServer({
  executablePath = buildServer(),
  variables,
  onLogEntry = printServerError,
  prepareDatabase,
} = {}) {
  await checkDatabaseServer();
  const databaseUrl = buildDatabaseUrl(`precepta_test_${randomBytes(8).toString('hex')}`);
  const documentsDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'precepta-documents-'));
  await prepareDatabase?.(databaseUrl);
  await runServerCommand({ executablePath, databaseUrl }, ['migrate']);

  const serverVariables = {
    BIND_ADDRESS: '127.0.0.1:0',
    JWT_SECRET: randomBytes(32).toString('hex'),
    DOCUMENTS_DIRECTORY: documentsDirectory,
    PUBLIC_URL: undefined,
    SMTP_URL: undefined,
    ...variables,
  };
  const startProcess = (changedVariables) =>
    startServer({
      executablePath,
      databaseUrl,
      onLogEntry,
      variables: { ...serverVariables, ...changedVariables },
    });
  let server = await startProcess();

  async function killAndRestartServer(changedVariables) {
    await server.stopServer('SIGKILL');
    server = await startProcess({
      BIND_ADDRESS: new URL(server.baseUrl).host,
      ...changedVariables,
    });
  }

  async function removeServer() {
    await server.stopServer();
    await dropDatabase(databaseUrl);
    fs.rmSync(documentsDirectory, { recursive: true, force: true });
  }

  return {
    executablePath,
    databaseUrl,
    documentsDirectory,
    baseUrl: server.baseUrl,
    getProcessId: () => server.processId,
    killAndRestartServer,
    removeServer,
  };
}

module.exports = { startTemporaryServer };
