import { screen, waitFor } from '@testing-library/react-native';

import { signInAccount } from '../../../../dev/lib/accounts';
import {
  assignEvaluation,
  createEvaluationProgram,
  saveEvaluation,
} from '../../../../tests/support/evaluationFixtures';
import { FAULTS, startFaultProxy } from '../../../../tests/support/faultProxy';
import { renderApp, restartApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { getTestServer } from '../../../../tests/support/testProgram';
import {
  confirmDialog,
  enterText,
  pressButton,
  pressControl,
  submitSignInForm,
} from '../../../../tests/support/userSteps';
import { MAX_TEXT_LENGTH } from '../../../constants/limits';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let program;
let evaluation;
let proxy;
let device;

// Every test starts offline, on a form that was prefetched and never opened before.
beforeEach(async () => {
  program = await createEvaluationProgram();
  evaluation = await assignEvaluation(program);
  proxy = await startFaultProxy(getTestServer().baseUrl);

  const app = await renderApp(program.faculty, { adapters: { apiBaseUrl: proxy.baseUrl } });
  device = app.device;
  await waitUntilCached(device, `/evaluations/${evaluation.id}`);
  device.networkMonitor.setConnected(false);
  app.openRoute(ROUTE_NAMES.evaluation, { id: evaluation.id });
});

afterEach(() => proxy.stopProxy());

async function typeComment(text) {
  await enterText('Comments', text);
  await screen.findByText('Draft saved');
}

function waitUntilServerHas(expectedFields, api = program.faculty.api) {
  return waitFor(async () =>
    expect(await api.get(`/evaluations/${evaluation.id}`)).toMatchObject(expectedFields),
  );
}

function buildCommentFields(text) {
  return { answers: { [program.template.questions[0].id]: text } };
}

async function causeConflict() {
  await typeComment('From this phone');
  await saveEvaluation(program, evaluation, { status: 'draft', comment: 'From the tablet' });
  device.networkMonitor.setConnected(true);
  await screen.findByText('This was changed on another device');
}

test('the form says who will see the evaluator’s name', async () => {
  expect(await screen.findByText('Ana and administrators will see your name')).toBeOnTheScreen();
});

test('an answer over the length limit blocks Submit', async () => {
  await pressControl('radio', 'Yes');
  await typeComment('a'.repeat(MAX_TEXT_LENGTH + 1));

  await pressButton('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 10,000 characters');
  expect(screen.queryByText(/^Submitted/)).not.toBeOnTheScreen();
});

test('a draft survives a killed app', async () => {
  await typeComment('Good needle control');

  const { openRoute } = await restartApp(device);
  openRoute(ROUTE_NAMES.evaluation, { id: evaluation.id });

  expect(await screen.findByLabelText('Comments')).toHaveDisplayValue('Good needle control');
});

test('a draft survives an expired session and is sent after the next sign-in', async () => {
  await typeComment('Good needle control');
  const { api } = await signInAccount(getTestServer(), program.faculty);
  const newPassword = 'four quiet words here';
  await api.post('/auth/change-password', {
    currentPassword: program.faculty.password,
    newPassword,
  });
  device.networkMonitor.setConnected(true);

  await submitSignInForm({ ...program.faculty, password: newPassword });

  await waitUntilServerHas(buildCommentFields('Good needle control'), api);
});

test('an offline submission shows in the Task list as waiting to send', async () => {
  await pressControl('radio', 'No');

  await pressButton('Submit');

  expect(await screen.findByRole('button', { name: /Waiting to send/ })).toBeOnTheScreen();
});

test('a submission outlasts 5xx responses, which show as a busy server', async () => {
  await pressControl('radio', 'Yes');
  await pressButton('Submit');
  proxy.chooseFault = (request) => request.method === 'PUT' && FAULTS.serverError;
  device.networkMonitor.setConnected(true);
  await screen.findByText('Server busy, try again');

  proxy.chooseFault = () => undefined;

  await waitUntilServerHas({ status: 'submitted' });
});

test('a draft from another device is not overwritten without a choice', async () => {
  await causeConflict();

  expect(screen.getByLabelText('Comments')).toHaveDisplayValue('From this phone');
  await waitUntilServerHas(buildCommentFields('From the tablet'));
});

test('after a conflict, Keep mine stores this phone’s draft', async () => {
  await causeConflict();

  await pressButton('Keep mine');

  await waitUntilServerHas(buildCommentFields('From this phone'));
});

test('after a conflict, Use the other shows the other device’s draft', async () => {
  await causeConflict();

  await pressButton('Use the other');
  await confirmDialog('Discard');

  expect(await screen.findByDisplayValue('From the tablet')).toBeOnTheScreen();
});

test('a failed storage write is reported and never shown as saved', async () => {
  jest.spyOn(device.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await enterText('Comments', 'Good needle control');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save on this phone/);
  expect(screen.queryByText('Draft saved')).not.toBeOnTheScreen();
});

test('sign-out warns of an unsent draft', async () => {
  await typeComment('Good needle control');
  await pressButton('Back');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/You have 1 unsent item/)).toBeOnTheScreen();
});
