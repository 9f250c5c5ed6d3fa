// `npm run dev:reset`: drops the development database and its documents.
const fs = require('node:fs');
const path = require('node:path');

const { LOCAL_DIRECTORY } = require('../scripts/environment');
const { runScript } = require('../scripts/runScript');
const { DATABASE_URL, dropDatabase, getDatabaseName } = require('./lib/database');

runScript(async () => {
  await dropDatabase(DATABASE_URL);
  fs.rmSync(path.join(LOCAL_DIRECTORY, 'documents'), { recursive: true, force: true });
  console.log(`Dropped ${getDatabaseName(DATABASE_URL)}. \`npm run dev\` will seed it afresh.`);
});
