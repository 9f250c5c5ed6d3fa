// `npm run dev`: prepares the development database, then runs the server and Expo together.
const { spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');

const {
  EXPO_CLI_PATH,
  EXPO_VARIABLES,
  LOCAL_DIRECTORY,
  ROOT_DIRECTORY,
} = require('../scripts/environment');
const { buildServer } = require('../scripts/runCargo');
const { runScript } = require('../scripts/runScript');
const { DATABASE_URL, checkDatabaseServer, runSql } = require('./lib/database');
const { startMailServer } = require('./lib/mailServer');
const { runServerCommand, startServer } = require('./lib/server');
const { seedDatabase } = require('./seed');
const { TEST_INSTITUTION_CODE, TEST_LOGINS, TEST_PASSWORD } = require('./testLogins');

const API_PORT = process.env.API_PORT ?? '8080';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const EVERY_INTERFACE = '0.0.0.0';
// Every interface by default, so that a phone on the same network can reach the API.
const API_HOST = process.env.API_HOST ?? EVERY_INTERFACE;
const SERVER_LOG_PATH = path.join(LOCAL_DIRECTORY, 'server.log');
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

async function checkPortIsFree(port, variableName) {
  const listener = net.createServer().listen(port, API_HOST);
  await once(listener, 'listening').catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} in .env.`,
    );
  });
  await once(listener.close(), 'close');
}

/** Returns the address at which a phone on the same network reaches the API. */
function getPublicHost() {
  if (API_HOST !== EVERY_INTERFACE) return API_HOST;

  const networkInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return networkInterface?.address ?? 'localhost';
}

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to.text}: ${subject}\n\n${text}`);
}

async function startDevelopmentServer(smtpUrl) {
  const installation = { executablePath: buildServer(), databaseUrl: DATABASE_URL };
  await runServerCommand(installation, ['migrate']);

  fs.mkdirSync(LOCAL_DIRECTORY, { recursive: true });
  const logStream = fs.createWriteStream(SERVER_LOG_PATH);
  return startServer({
    ...installation,
    onLogEntry: (entry) => logStream.write(`${JSON.stringify(entry)}\n`),
    variables: {
      BIND_ADDRESS: `${API_HOST}:${API_PORT}`,
      PUBLIC_URL: process.env.PUBLIC_URL ?? `http://${getPublicHost()}:${API_PORT}`,
      JWT_SECRET: randomBytes(32).toString('hex'),
      DOCUMENTS_DIRECTORY: path.join(LOCAL_DIRECTORY, 'documents'),
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Precepta <precepta@example.org>',
      CORS_ALLOWED_ORIGINS: `http://localhost:${EXPO_PORT},http://127.0.0.1:${EXPO_PORT}`,
    },
  });
}

async function seedEmptyDatabase(server) {
  const institutions = await runSql(DATABASE_URL, 'SELECT FROM institutions LIMIT 1');
  if (institutions.length > 0) return;

  console.log('Seeding the development database. If this is interrupted, run `npm run dev:reset`.');
  await seedDatabase(server);
}

function printSummary() {
  console.log(`
API:              http://localhost:${API_PORT} (log: ${path.relative(ROOT_DIRECTORY, SERVER_LOG_PATH)})
App in a browser: http://localhost:${EXPO_PORT}
App on a phone:   scan Expo's QR code

Institution code ${TEST_INSTITUTION_CODE}, password ${TEST_PASSWORD}, and one of these usernames:`);
  Object.entries(TEST_LOGINS).forEach(([username, role]) =>
    console.log(`  ${username.padEnd(9)}${role}`),
  );
}

function exitOnSignal() {
  process.exit(1);
}

async function runExpoServer() {
  const expoProcess = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--port', EXPO_PORT, ...process.argv.slice(2)],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...EXPO_VARIABLES, EXPO_PUBLIC_API_PORT: API_PORT },
      stdio: 'inherit',
    },
  );
  for (const signal of STOP_SIGNALS) {
    process.off(signal, exitOnSignal).on(signal, () => expoProcess.kill(signal));
  }

  const [status] = await once(expoProcess, 'exit');
  return status ?? 0;
}

runScript(async () => {
  // Without a listener, a signal would skip the exit handler that stops the server.
  STOP_SIGNALS.forEach((signal) => process.on(signal, exitOnSignal));
  await checkDatabaseServer();
  await checkPortIsFree(API_PORT, 'API_PORT');
  await checkPortIsFree(EXPO_PORT, 'EXPO_PORT');

  const mailServer = await startMailServer(printMail);
  const server = await startDevelopmentServer(mailServer.smtpUrl);
  await seedEmptyDatabase(server);
  printSummary();

  process.exitCode = await runExpoServer();
  await server.stopServer();
  await mailServer.stopMailServer();
});
