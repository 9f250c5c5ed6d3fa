import { act, screen, waitFor, within } from '@testing-library/react-native';

import { assignEvaluation } from '../../../../tests/support/evaluationFixtures';
import { FAULTS, startFaultProxy } from '../../../../tests/support/faultProxy';
import {
  addOnDemandTemplate,
  createFeedbackProgram,
} from '../../../../tests/support/feedbackFixtures';
import { createLogProgram, logProcedure } from '../../../../tests/support/logFixtures';
import { renderApp, restartApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { getTestServer } from '../../../../tests/support/testProgram';
import { confirmDialog, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

async function rateQuestion(question) {
  await pressControl('radio', '4', within(await screen.findByTestId(`question-${question.id}`)));
}

async function submitRatings(template) {
  for (const question of template.questions) await rateQuestion(question);
  await pressButton('Submit');
}

function findReceivedEvaluation({ trainee }) {
  return waitFor(async () => {
    const { items } = await trainee.api.get('/evaluations');
    expect(items).toHaveLength(1);
    return trainee.api.get(`/evaluations/${items[0].id}`);
  });
}

function renderStartScreen({ faculty, trainee }, params, adapters) {
  return renderApp(faculty, {
    route: ROUTE_NAMES.startFeedback,
    params: { subjectId: trainee.id, ...params },
    adapters,
  });
}

async function openFormOffline(program) {
  const { device } = await renderStartScreen(program);
  await waitUntilCached(device, '/on-demand-templates');
  await waitUntilCached(device, '/people');
  act(() => device.networkMonitor.setConnected(false));
  await pressButton(/Central line/);
  return device;
}

test('a recent trainee’s form opens in two taps from Home', async () => {
  const program = await createFeedbackProgram();
  await addOnDemandTemplate(program, 'Handover');
  await assignEvaluation(program);
  await renderApp(program.faculty);

  await pressButton('Give feedback to Ana Rivera');
  await pressButton(/Central line/);
  await submitRatings(program.template);

  expect(Object.values((await findReceivedEvaluation(program)).answers)).toEqual([4, 4, 4]);
});

test('asks for a trainee before opening a form', async () => {
  const { faculty } = await createFeedbackProgram();
  await renderApp(faculty);
  await pressButton(/Give feedback/);

  await pressButton(/Central line/);

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a trainee first');
});

test('offers no form until the trainee has loaded', async () => {
  const program = await createFeedbackProgram();
  const proxy = await startFaultProxy(getTestServer().baseUrl);
  proxy.chooseFault = ({ url }) => url.startsWith('/people') && FAULTS.serverError;
  const { device } = await renderStartScreen(program, {}, { apiBaseUrl: proxy.baseUrl });
  await waitUntilCached(device, '/on-demand-templates');
  await screen.findByRole('button', { name: 'Retry' });
  proxy.stopProxy();

  expect(screen.queryByRole('button', { name: /Central line/ })).not.toBeOnTheScreen();
});

test('opens the form at once when one template fits the topic', async () => {
  const program = await createFeedbackProgram();
  await addOnDemandTemplate(program, 'Handover');
  await renderStartScreen(program, { topic: 'Central line insertion', observedOn: '2026-03-04' });

  await submitRatings(program.template);

  expect(await findReceivedEvaluation(program)).toMatchObject({
    title: 'Central line',
    observedOn: '2026-03-04',
  });
});

test('one tap after verifying a procedure opens its feedback form', async () => {
  const program = await createLogProgram();
  await addOnDemandTemplate(program, 'Central line');
  const { id } = await logProcedure(program);
  await renderApp(program.faculty, { route: ROUTE_NAMES.procedureLog, params: { id } });
  await pressButton('Verify');

  await pressButton(/Give feedback/);

  expect(await screen.findByRole('button', { name: 'Submit' })).toBeOnTheScreen();
});

test('adds the topic to the title of a template that does not fit it', async () => {
  const program = await createFeedbackProgram();
  const template = await addOnDemandTemplate(program, 'Bedside procedure');
  await renderStartScreen(program, { topic: 'Paracentesis' });

  await pressButton(/Bedside procedure/);
  await submitRatings(template);

  expect((await findReceivedEvaluation(program)).title).toBe('Bedside procedure: Paracentesis');
});

test('an offline evaluation syncs its answers after the template was edited', async () => {
  const program = await createFeedbackProgram();
  const { admin, template } = program;
  const device = await openFormOffline(program);
  await submitRatings(template);
  await admin.api.put(`/admin/templates/${template.id}`, {
    ...template,
    isOnDemand: false,
    questions: [{ type: 'yesno', text: 'Ready?', required: true }],
  });

  act(() => device.networkMonitor.setConnected(true));

  expect(Object.values((await findReceivedEvaluation(program)).answers)).toEqual([4, 4, 4]);
});

test('a draft that exists only on the phone reopens from Home after a restart', async () => {
  const program = await createFeedbackProgram();
  const device = await openFormOffline(program);
  await rateQuestion(program.template.questions[0]);
  await screen.findByText('Draft saved');

  await restartApp(device);
  await pressButton(/Central line · Draft/);

  expect(await screen.findByRole('radio', { name: '4', checked: true })).toBeOnTheScreen();
});

test('deleting a draft removes it from the server', async () => {
  const program = await createFeedbackProgram();
  const waitForTaskCount = (count) =>
    waitFor(async () =>
      expect((await program.faculty.api.get('/tasks')).items).toHaveLength(count),
    );
  const { openRoute } = await renderStartScreen(program, { topic: 'Central line' });
  await pressButton('Save draft');
  await waitForTaskCount(1);
  openRoute(ROUTE_NAMES.tasks);
  await pressButton(/Central line/);

  await pressButton('Delete draft');
  await confirmDialog('Delete');

  await waitForTaskCount(0);
});
