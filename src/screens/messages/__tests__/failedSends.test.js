import { screen, waitFor } from '@testing-library/react-native';

import { FAULTS, startFaultProxy } from '../../../../tests/support/faultProxy';
import {
  createMessageProgram,
  listMessageBodies,
  startThread,
} from '../../../../tests/support/messageFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { getTestServer } from '../../../../tests/support/testProgram';
import { enterText, pressButton } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let program, thread, proxy;

// The server stores the reply, and its response is lost.
beforeEach(async () => {
  program = await createMessageProgram();
  thread = await startThread(program.admin, [program.trainee]);
  proxy = await startFaultProxy(getTestServer().baseUrl);
  await renderApp(program.trainee, {
    route: ROUTE_NAMES.thread,
    params: { id: thread.id },
    adapters: { apiBaseUrl: proxy.baseUrl },
  });

  await enterText('Reply', 'Count me in');
  proxy.chooseFault = ({ method, url }) =>
    method === 'POST' && url.endsWith('/messages') && FAULTS.dropResponse;
  await pressButton('Send');
  await screen.findByText(/^Not sent/);
  proxy.chooseFault = () => undefined;
});

afterEach(() => proxy.stopProxy());

async function sendAgain() {
  await pressButton('Send');
  await waitFor(() => expect(screen.getByLabelText('Reply')).toHaveDisplayValue(''));
}

test('keeps the text of a failed send', () => {
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Count me in');
});

test('delivers a retried reply once', async () => {
  await sendAgain();

  expect(await listMessageBodies(program.admin, thread)).toEqual([
    'Count me in',
    'We leave at eight',
  ]);
});

test('delivers a text that was edited before the retry', async () => {
  await enterText('Reply', 'Count me out');

  await sendAgain();

  expect(await listMessageBodies(program.admin, thread)).toContain('Count me out');
});
