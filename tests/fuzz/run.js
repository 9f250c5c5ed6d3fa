// Fuzzes every API operation with Schemathesis, against a seeded temporary server on loopback.
// Arguments go to `schemathesis run`.
const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');

const { formatConfiguration } = require('./configuration');
const { loadDictionaries } = require('./dictionaries');
const { signInAccount } = require('../../dev/lib/accounts');
const { startTemporaryServer } = require('../../dev/lib/temporaryServer');
const { seedDatabase } = require('../../dev/seed');
const { LOCAL_DIRECTORY } = require('../../scripts/environment');
const { runScript } = require('../../scripts/runScript');

const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'fuzz');

// The trainee goes first, because the administrator's requests deactivate people.
const USERNAMES = ['arivera', 'mchen'];

// Per account. It must stay below the 15-minute lifetime of an access token.
const MAX_DURATION_SECONDS = 240;

const CHECKS = [
  'not_a_server_error',
  'status_code_conformance',
  'content_type_conformance',
  'response_schema_conformance',
];

async function runSchemathesis(server) {
  const schemathesis = spawn(
    'schemathesis',
    [
      'run',
      'openapi.json',
      `--url=${server.baseUrl}`,
      `--checks=${CHECKS}`,
      `--max-time=${MAX_DURATION_SECONDS}`,
      '--phases=coverage,fuzzing',
      '--suppress-health-check=all',
      '--warnings=off',
      ...process.argv.slice(2),
    ],
    { cwd: OUTPUT_DIRECTORY, stdio: 'inherit', env: { ...process.env, no_proxy: '127.0.0.1' } },
  );
  const [status] = await once(schemathesis, 'exit').catch((error) => {
    throw new Error(`Cannot run schemathesis (${error.code}). Install it and add it to PATH.`);
  });
  if (status !== 0) process.exitCode = 1;
}

async function fuzzAsAccount(server, seededAccount) {
  const account = await signInAccount(server, seededAccount);
  const documentText = execFileSync(server.executablePath, ['print-openapi'], {
    maxBuffer: Infinity,
  });
  const configuration = formatConfiguration({
    document: JSON.parse(documentText),
    dictionaries: await loadDictionaries(server, account),
    isAdmin: account.roles.includes('admin'),
    accessToken: account.accessToken,
    signOutToken: (await signInAccount(server, seededAccount)).accessToken,
  });
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'openapi.json'), documentText);
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'schemathesis.toml'), configuration);

  await runSchemathesis(server);

  // Without its session or roles, the run would have passed on 401 and 403 responses alone.
  const { roles } = await account.api.get('/me');
  if (String(roles) !== String(account.roles))
    throw new Error(`The roles of ${account.username} changed to ${roles} during the run`);
}

function printRequestCounts(username, logEntries) {
  const requests = logEntries.filter((entry) => entry.message === 'request');
  const countsByStatus = {};

  for (const status of new Set(requests.map((request) => request.status))) {
    const operations = requests
      .filter((request) => request.status === status)
      .map(({ method, route }) => `${method} ${route}`);
    countsByStatus[status] = { requests: operations.length, operations: new Set(operations).size };
  }
  console.log(`${requests.length} requests as ${username}, by status:`);
  console.table(countsByStatus);
}

runScript(async () => {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const logEntries = [];
  const server = await startTemporaryServer({ onLogEntry: (entry) => logEntries.push(entry) });

  try {
    const { accounts } = await seedDatabase(server);
    for (const username of USERNAMES) {
      logEntries.length = 0;
      await fuzzAsAccount(server, accounts[username]);

      const logLines = logEntries.map((entry) => JSON.stringify(entry));
      fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${username}.log`), logLines.join('\n'));
      printRequestCounts(username, logEntries);
    }
  } finally {
    await server.removeServer();
  }
});
