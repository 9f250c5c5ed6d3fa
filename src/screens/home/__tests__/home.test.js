import { screen } from '@testing-library/react-native';

import {
  assignEvaluation,
  createEvaluationProgram,
  submitEvaluation,
} from '../../../../tests/support/evaluationFixtures';
import { pressButton, renderApp } from '../../../../tests/support/renderApp';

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
