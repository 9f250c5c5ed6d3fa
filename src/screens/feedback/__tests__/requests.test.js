import { act, screen, waitFor } from '@testing-library/react-native';

import { createFeedbackProgram, requestFeedback } from '../../../../tests/support/feedbackFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { enterText, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

async function fillRequestForm() {
  await pressButton(/Request feedback/);
  await pressButton('From: Choose');
  await pressControl('radio', /Omar Haddad/);
  await pressControl('radio', /Central line/);
}

async function openDeclineSheet(program) {
  const { id } = await requestFeedback(program);
  await renderApp(program.faculty, { route: ROUTE_NAMES.evaluation, params: { id } });
  await pressButton('Decline');
}

test('a sent request is listed as waiting', async () => {
  const { trainee } = await createFeedbackProgram();
  await renderApp(trainee);
  await fillRequestForm();

  await pressButton('Send request');

  expect(await screen.findByText('Request sent to Dr. Omar Haddad')).toBeOnTheScreen();
  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
});

test('sending a request offline says that it needs a connection, and keeps the form', async () => {
  const { trainee } = await createFeedbackProgram();
  const { device } = await renderApp(trainee);
  await fillRequestForm();
  act(() => device.networkMonitor.setConnected(false));

  await pressButton('Send request');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'From: Dr. Omar Haddad' })).toBeOnTheScreen();
});

test('declining needs a reason', async () => {
  await openDeclineSheet(await createFeedbackProgram());

  await pressButton('Decline evaluation');

  expect(await screen.findByRole('alert')).toHaveTextContent('Give a reason');
});

describe('after a request is declined, the trainee', () => {
  beforeEach(async () => {
    const program = await createFeedbackProgram();
    await openDeclineSheet(program);
    await enterText('Reason', 'I was not there');
    await pressButton('Decline evaluation');
    await waitFor(async () => expect((await program.faculty.api.get('/tasks')).items).toEqual([]));
    screen.unmount();

    await renderApp(program.trainee);
    await pressButton(/Your requests/);
  });

  test('reads the reason', async () => {
    expect(await screen.findByText('“I was not there”')).toBeOnTheScreen();
  });

  test('can ask someone else', async () => {
    await pressButton(/Declined/);

    await pressButton('Ask someone else');

    expect(await screen.findByRole('button', { name: 'Send request' })).toBeOnTheScreen();
  });
});
