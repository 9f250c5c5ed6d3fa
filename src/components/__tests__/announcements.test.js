import { screen, waitFor } from '@testing-library/react-native';

import { FAULTS, startFaultProxy } from '../../../tests/support/faultProxy';
import { createLogProgram } from '../../../tests/support/logFixtures';
import { openLogsTab, saveNewProcedure } from '../../../tests/support/logSteps';
import { getTestServer } from '../../../tests/support/testProgram';
import { pressButton } from '../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../constants/routeNames';

const REFUSAL_RESPONSE = {
  status: 422,
  contentType: 'application/json',
  body: JSON.stringify({ code: 'validation_failed', message: 'Refused', detail: 'injected' }),
};

let proxy;
let device;
let openRoute;

// Home stays mounted behind the Logs tab, with a connection banner of its own.
beforeEach(async () => {
  const { trainee } = await createLogProgram();
  proxy = await startFaultProxy(getTestServer().baseUrl);
  ({ device, openRoute } = await openLogsTab(trainee, { apiBaseUrl: proxy.baseUrl }));
});

afterEach(() => proxy.stopProxy());

function injectFault(method, path, fault) {
  proxy.chooseFault = (request) =>
    request.method === method && request.url.startsWith(path) ? fault : undefined;
}

function expectAnnouncements(expectedMessages) {
  return waitFor(() =>
    expect(device.screenReader.announceMessage.mock.calls.flat()).toEqual(expectedMessages),
  );
}

test('announces each change of the connection once', async () => {
  device.networkMonitor.setConnected(false);
  await screen.findByText('Offline – will sync');
  device.networkMonitor.setConnected(true);

  await expectAnnouncements(['Offline – will sync', 'Back online']);
});

test('announces a queued write that the server refuses', async () => {
  injectFault('POST', '/procedure-logs', () => REFUSAL_RESPONSE);

  await saveNewProcedure();

  await expectAnnouncements(expect.arrayContaining(['1 item couldn’t be sent']));
});

test('announces that a queued write waits for a busy server', async () => {
  injectFault('POST', '/procedure-logs', FAULTS.serverError);

  await saveNewProcedure();

  await expectAnnouncements(expect.arrayContaining(['Server busy, try again']));
});

test('announces why a screen did not load', async () => {
  injectFault('GET', '/trainee-summary', FAULTS.serverError);

  openRoute(ROUTE_NAMES.traineeSummary, {});

  await expectAnnouncements(['Couldn’t load this. Server busy, try again']);
});

test('announces the errors of a submitted form in the order of its fields', async () => {
  openRoute(ROUTE_NAMES.changePassword);

  await pressButton('Change password');

  await expectAnnouncements(['Enter your password', 'Use 10 to 128 characters']);
});
