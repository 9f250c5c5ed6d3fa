import { waitFor } from '@testing-library/react-native';

import { createApi } from '../../dev/lib/accounts';
import { createDatabaseClient } from '../../dev/lib/database';
import { startTemporaryServer } from '../../dev/lib/temporaryServer';
import { createTestProgram, getTestServer } from '../support/testProgram';

let server;
let databaseClient;

beforeEach(async () => {
  server = await startTemporaryServer({ executablePath: getTestServer().executablePath });
  databaseClient = createDatabaseClient(server.databaseUrl);
  await databaseClient.connect();
});

afterEach(async () => {
  await databaseClient.end();
  await server.removeServer();
});

async function countBlockedQueries() {
  const { rowCount } = await databaseClient.query(
    "SELECT FROM pg_locks WHERE NOT granted AND relation = 'templates'::regclass",
  );
  return rowCount;
}

test.each(['SIGTERM', 'SIGINT'])('%s lets a running request finish', async (signal) => {
  const { admin } = await createTestProgram({ server });
  await databaseClient.query('BEGIN; LOCK TABLE templates');
  const runningRequest = admin.api.get('/admin/templates');
  await waitFor(() => expect(countBlockedQueries()).resolves.toBe(1));

  process.kill(server.getProcessId(), signal);
  await waitFor(() => expect(createApi(server).get('/health')).rejects.toThrow('ECONNREFUSED'));
  await databaseClient.query('ROLLBACK');

  expect(await runningRequest).toMatchObject({ items: [] });
});
