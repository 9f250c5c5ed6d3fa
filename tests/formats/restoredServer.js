import { createApi, signInAccount } from '../../dev/lib/accounts';
import { buildDatabaseUrl, getDatabaseName, runSql } from '../../dev/lib/database';
import { runServerCommand } from '../../dev/lib/server';
import { startTemporaryServer } from '../../dev/lib/temporaryServer';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { getTestServer } from '../support/testProgram';

/** Restores, migrates and serves `databaseDump`. `onRestored` gets the URL before the migration. */
export function startRestoredServer(databaseDump, onRestored) {
  return startTemporaryServer({
    executablePath: getTestServer().executablePath,
    async prepareDatabase(databaseUrl) {
      await runSql(buildDatabaseUrl('postgres'), `CREATE DATABASE ${getDatabaseName(databaseUrl)}`);
      await runSql(databaseUrl, databaseDump);
      await onRestored?.(databaseUrl);
    },
  });
}

/** A dump has no password hashes, so an account is recovered as an operator would recover it. */
export async function recoverAccount(server, { institutionCode, username }) {
  const setupCode = await runServerCommand(server, [
    'reset-password',
    `--institution-code=${institutionCode}`,
    `--username=${username}`,
  ]);
  await createApi(server).post('/auth/set-password', {
    institutionCode,
    username,
    setupCode,
    password: TEST_PASSWORD,
  });
  return signInAccount(server, { institutionCode, username });
}
