import { screen, waitFor } from '@testing-library/react-native';

import { listFixtureVersions, readFixtures } from './fixtureFiles';
import { restorePhone, updateCredentials } from './phoneStorage';
import { recoverAccount, startRestoredServer } from './restoredServer';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { ROUTE_NAMES } from '../../src/constants/routeNames';
import { createServices } from '../../src/createServices';
import { launchApp } from '../support/renderApp';

describe.each(listFixtureVersions())('the phone storage of version %s', (version) => {
  const { databaseDump, phoneSnapshot } = readFixtures(version);

  test('holds no password', () => {
    expect(JSON.stringify(phoneSnapshot)).not.toContain(TEST_PASSWORD);
  });

  describe('offline', () => {
    let device;
    let clockSpy;

    // Cached data expires, so the clock runs on from the time of the snapshot.
    beforeEach(() => {
      const getRealTime = Date.now;
      const snapshotAgeMs = getRealTime() - Date.parse(phoneSnapshot.capturedAt);
      clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() - snapshotAgeMs);
      device = restorePhone(phoneSnapshot);
      device.networkMonitor.setConnected(false);
    });

    afterEach(() => clockSpy.mockRestore());

    test('restores the account and every cached query', async () => {
      const cacheKeys = Object.keys(phoneSnapshot.asyncStorage).filter((key) =>
        key.includes(':cache:'),
      );
      const { startServices, sessionStore, queryClient } = createServices(device);

      const stopServices = startServices();
      await waitFor(() => expect(sessionStore.getState().user?.displayName).toBe('Ana Rivera'));
      const restoredQueries = queryClient.getQueryCache().getAll();
      stopServices();

      expect(restoredQueries).toHaveLength(cacheKeys.length);
    });

    test('shows the evaluation draft', async () => {
      const { openRoute } = await launchApp(device);

      openRoute(ROUTE_NAMES.evaluation, { id: phoneSnapshot.evaluationId });

      expect(await screen.findByLabelText('Comments')).toHaveDisplayValue('Explains clearly');
    });

    test('shows the quiz draft', async () => {
      const { openRoute } = await launchApp(device);

      openRoute(ROUTE_NAMES.quiz, { id: phoneSnapshot.quizAttemptId });

      expect(await screen.findByRole('radio', { name: 'Acidemia' })).toBeChecked();
    });

    test('shows the failed item with its cause', async () => {
      const { openRoute } = await launchApp(device);

      openRoute(ROUTE_NAMES.syncQueue);

      expect(await screen.findByText(/has been verified/)).toBeOnTheScreen();
    });
  });

  describe('online', () => {
    let server;

    beforeAll(async () => {
      server = await startRestoredServer(databaseDump);
    });

    afterAll(() => server.removeServer());

    test('signs in silently and sends every waiting item', async () => {
      const device = restorePhone(phoneSnapshot, { apiBaseUrl: server.baseUrl });
      const credentials = await device.credentialStore.loadCredentials();
      const { api, password } = await recoverAccount(server, credentials);
      const listItems = async (path) => (await api.get(path)).items;
      await updateCredentials({ password });

      await launchApp(device);

      await waitFor(async () => {
        expect(await listItems('/procedure-logs')).toMatchObject([
          { notes: 'Logged offline' },
          { notes: '', status: 'verified' },
        ]);
        expect(await listItems('/duty-entries')).toHaveLength(1);
        expect(await listItems('/leave-periods')).toHaveLength(1);
        expect(await listItems('/tasks?type=evaluation')).toMatchObject([
          { evaluationStatus: 'draft' },
        ]);
      });
    });
  });
});
