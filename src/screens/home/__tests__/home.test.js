import { screen } from '@testing-library/react-native';

import {
  assignEvaluation,
  createEvaluationProgram,
  saveEvaluation,
  submitEvaluation,
} from '../../../../tests/support/evaluationFixtures';
import { renderApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { pressButton, pressControl } from '../../../../tests/support/userSteps';

test('a count opens the Task list filtered to its type', async () => {
  const program = await createEvaluationProgram({ requiresSubjectSignature: true });
  await submitEvaluation(program);
  await renderApp(program.trainee);

  await pressButton('Evaluations to sign: 1');

  expect(await screen.findByRole('radio', { name: 'To sign 1' })).toBeChecked();
});

test('the panel opens an overdue task', async () => {
  const program = await createEvaluationProgram();
  await assignEvaluation(program, -1);
  await renderApp(program.faculty);
  await screen.findByText('Overdue');

  await pressButton('Start');

  expect(await screen.findByText('2. Was sterile technique maintained?')).toBeOnTheScreen();
});

test('the panel tells an administrator what waits in the PD inbox', async () => {
  const program = await createEvaluationProgram();
  await submitEvaluation(program);

  await renderApp(program.admin);

  expect(await screen.findByText('1 completed evaluation')).toBeOnTheScreen();
});

test('the panel offers to continue a draft', async () => {
  const program = await createEvaluationProgram();
  await saveEvaluation(program, await assignEvaluation(program), { status: 'draft' });

  await renderApp(program.faculty);

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('the panel skips an evaluation that was submitted offline', async () => {
  const program = await createEvaluationProgram();
  const { id } = await assignEvaluation(program);
  const { device } = await renderApp(program.faculty);
  await waitUntilCached(device, `/evaluations/${id}`);
  device.networkMonitor.setConnected(false);
  await pressButton('Start');
  await pressControl('radio', 'Yes');
  await pressButton('Submit');
  await screen.findByRole('heading', { name: 'Tasks' });

  await pressButton('Back');

  expect(await screen.findByText('Nothing due')).toBeOnTheScreen();
});
