import { screen } from '@testing-library/react-native';

import { assignLearningMaterial } from '../../../../tests/support/documentFixtures';
import {
  createEvaluationProgram,
  submitEvaluation,
} from '../../../../tests/support/evaluationFixtures';
import { createLogProgram, logProcedure } from '../../../../tests/support/logFixtures';
import { startThread } from '../../../../tests/support/messageFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTestProgram, createTraineeProgram } from '../../../../tests/support/testProgram';
import { pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

test.each([
  ['trainee', 'Request feedback'],
  ['nurse', 'Give feedback'],
])('the empty Task list of a %s leads to %s', async (role, action) => {
  const account = await (await createTestProgram()).addUser('Sam Okafor', [role]);
  await renderApp(account, { route: ROUTE_NAMES.tasks });

  await pressButton(action);

  expect(await screen.findByRole('heading', { name: action })).toBeOnTheScreen();
});

test('a count of 0 opens a list that names what is not pending', async () => {
  await renderApp((await createTraineeProgram()).trainee);

  await pressButton('Evaluations to sign: 0');

  expect(await screen.findByText('No evaluations to sign')).toBeOnTheScreen();
});

test('a returned evaluation that is past due has both badges', async () => {
  const program = await createEvaluationProgram();
  const { id } = await submitEvaluation(program, -1);
  await program.admin.api.post(`/admin/evaluations/${id}/return`, { comment: 'Say more' });

  await renderApp(program.faculty, { route: ROUTE_NAMES.tasks });

  expect(await screen.findByRole('button', { name: /Returned/ })).toHaveTextContent(/Overdue/);
});

test('an own pending procedure says who has to verify it', async () => {
  const program = await createLogProgram();
  await logProcedure(program, { supervisorId: null });
  await renderApp(program.trainee);

  await pressButton('Procedures pending: 1');

  expect(await screen.findByText('Waiting for a program administrator')).toBeOnTheScreen();
});

describe('with a learning assignment', () => {
  beforeEach(async () => {
    const program = await createTraineeProgram();
    await assignLearningMaterial(program);
    await renderApp(program.trainee, { route: ROUTE_NAMES.tasks });
  });

  test('its row names the type before the due date', async () => {
    expect(await screen.findByText(/^Learning · due/)).toBeOnTheScreen();
  });

  test('its filter precedes those without tasks', async () => {
    await screen.findByRole('radio', { name: 'All 1' });

    expect(screen.getAllByRole('radio')[1]).toHaveTextContent('Learning 1');
  });

  test('Clear filter shows it again', async () => {
    await pressControl('radio', 'Quizzes');

    await pressButton('Clear filter');

    expect(await screen.findByRole('button', { name: /Sepsis bundle/ })).toBeOnTheScreen();
  });
});

describe('with an unread message', () => {
  beforeEach(async () => {
    const { admin, trainee } = await createTraineeProgram();
    await startThread(admin, [trainee]);
    await renderApp(trainee);
    await pressButton('Unread messages: 1');
  });

  test('the count on Home opens the Task list filtered to messages', async () => {
    expect(await screen.findByRole('radio', { name: 'Messages 1' })).toBeChecked();
  });

  test('reading the thread moves it to Completed', async () => {
    await pressButton(/Retreat/);
    await screen.findByText('No unread messages', { includeHiddenElements: true });
    await pressButton('Back');

    await pressControl('tab', 'Completed');

    expect(await screen.findByRole('button', { name: /Retreat/ })).toBeOnTheScreen();
  });
});
