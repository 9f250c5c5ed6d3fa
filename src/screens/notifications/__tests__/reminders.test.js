import { screen } from '@testing-library/react-native';

import { assignQuiz, createQuizProgram } from '../../../../tests/support/assessmentFixtures';
import { assignLearningMaterial } from '../../../../tests/support/documentFixtures';
import {
  assignEvaluation,
  createEvaluationProgram,
} from '../../../../tests/support/evaluationFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import { pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

describe('for evaluations', () => {
  let device;

  beforeEach(async () => {
    const program = await createEvaluationProgram();
    await assignEvaluation(program);
    ({ device } = await renderApp(program.admin, { route: ROUTE_NAMES.outstandingEvaluations }));
    await pressButton('Remind');
  });

  test('reminds everyone with an outstanding evaluation', async () => {
    await pressButton('Send');

    expect(await screen.findByText('Reminder sent to 1 person')).toBeOnTheScreen();
  });

  test('says so when nobody is overdue', async () => {
    await pressControl('radio', 'Only those who are overdue');

    await pressButton('Send');

    expect(await screen.findByText('Nothing is overdue.')).toBeOnTheScreen();
  });

  test('says that a reminder needs a connection', async () => {
    device.networkMonitor.setConnected(false);

    await pressButton('Send');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });
});

test('reminds everyone with an outstanding quiz', async () => {
  const program = await createQuizProgram();
  await assignQuiz(program);
  await renderApp(program.admin, { route: ROUTE_NAMES.quizResults });
  await pressButton('Remind');

  await pressButton('Send');

  expect(await screen.findByText('Reminder sent to 1 person')).toBeOnTheScreen();
});

test('reminds everyone with an outstanding learning assignment', async () => {
  const program = await createTraineeProgram();
  await assignLearningMaterial(program);
  await renderApp(program.admin, { route: ROUTE_NAMES.learningMaterials });
  await pressButton('Remind');

  await pressButton('Send');

  expect(await screen.findByText('Reminder sent to 1 person')).toBeOnTheScreen();
});
