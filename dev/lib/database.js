const fs = require('node:fs');
const os = require('node:os');

const { Client, escapeIdentifier } = require('pg');

require('../../scripts/environment');

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///precepta_dev';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/private/tmp', '/tmp'];

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of another database on the server at `DATABASE_URL`. */
function buildDatabaseUrl(databaseName) {
  return Object.assign(new URL(DATABASE_URL), { pathname: `/${databaseName}` }).href;
}

/** Gives node-postgres the defaults that the server's driver has: the socket and the OS user. */
function createDatabaseClient(databaseUrl) {
  const url = new URL(databaseUrl);
  const socketName = `.s.PGSQL.${process.env.PGPORT ?? 5432}`;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    fs.existsSync(`${directory}/${socketName}`),
  );

  if (!url.host && !url.searchParams.has('host'))
    url.searchParams.set('host', process.env.PGHOST ?? socketDirectory ?? 'localhost');
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', process.env.PGUSER ?? os.userInfo().username);
  return new Client({ connectionString: url.href });
}

/** Runs one statement on a connection of its own and returns the rows. */
async function runSql(databaseUrl, statement, parameters) {
  const client = createDatabaseClient(databaseUrl);
  await client.connect().catch((error) => {
    throw new Error(
      `Cannot reach PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL in .env.`,
    );
  });

  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

async function checkDatabaseServer() {
  await runSql(buildDatabaseUrl('postgres'), 'SELECT 1');
}

function quoteDatabaseName(databaseUrl) {
  return escapeIdentifier(getDatabaseName(databaseUrl));
}

async function dropDatabase(databaseUrl) {
  await runSql(
    buildDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

module.exports = {
  DATABASE_URL,
  buildDatabaseUrl,
  checkDatabaseServer,
  createDatabaseClient,
  dropDatabase,
  getDatabaseName,
  runSql,
};
