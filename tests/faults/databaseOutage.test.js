import { waitFor } from '@testing-library/react-native';

import { createApi } from '../../dev/lib/accounts';
import { startTemporaryServer } from '../../dev/lib/temporaryServer';
import { startDatabaseProxy } from '../support/databaseProxy';
import { createTestProgram, getTestServer } from '../support/testProgram';

const UNAVAILABLE = { status: 503, code: 'service_unavailable' };

let server;
let databaseProxy;
let admin;

beforeEach(async () => {
  server = await startTemporaryServer({ executablePath: getTestServer().executablePath });
  databaseProxy = await startDatabaseProxy(server.databaseUrl);
  await server.killAndRestartServer({ DATABASE_URL: databaseProxy.databaseUrl });
  ({ admin } = await createTestProgram({ server }));
});

afterEach(async () => {
  databaseProxy.stopProxy();
  await server.removeServer();
});

describe.each(['stopped', 'unresponsive'])('with PostgreSQL %s', (state) => {
  beforeEach(() => databaseProxy.setState(state));

  test('a signed-in request gets 503', async () => {
    await expect(admin.api.get('/home')).rejects.toMatchObject(UNAVAILABLE);
  });

  test('a token refresh gets 503', async () => {
    const response = createApi(server).post('/auth/refresh', { refreshToken: admin.refreshToken });

    await expect(response).rejects.toMatchObject(UNAVAILABLE);
  });

  test('the server recovers by itself afterwards', async () => {
    await expect(admin.api.get('/health')).rejects.toMatchObject(UNAVAILABLE);

    databaseProxy.setState('up');

    await waitFor(() => expect(admin.api.get('/me')).resolves.toMatchObject({ id: admin.id }));
  });
});
