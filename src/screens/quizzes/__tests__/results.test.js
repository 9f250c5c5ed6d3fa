import { screen } from '@testing-library/react-native';

import {
  assignQuiz,
  createQuizProgram,
  submitFirstOptions,
} from '../../../../tests/support/assessmentFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { confirmDialog, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let program;

beforeEach(async () => {
  program = await createQuizProgram();
});

async function openResults() {
  await renderApp(program.admin, { route: ROUTE_NAMES.quizResults });
  await pressButton(/Acid–base/);
}

test('a quiz is assigned to a whole group', async () => {
  await Promise.all([program.addTrainee('Li Wen', 1), program.addFaculty()]);
  await openResults();

  await pressButton('Assign this quiz');
  await pressButton('Assign to: Choose');
  await pressControl('checkbox', 'Trainees');
  await pressButton(/^Done/);
  await pressButton('Assign');

  await screen.findByText('Quiz assigned to 2 people');
  const { items } = await program.admin.api.get('/admin/quiz-attempts');
  expect(items.map((attempt) => attempt.userName)).toEqual(['Ana Rivera', 'Li Wen']);
});

test('an administrator opens a learner’s answers from the scores', async () => {
  await submitFirstOptions(program, await assignQuiz(program));
  await openResults();

  await pressButton(/Ana Rivera/);

  expect(await screen.findByText('Their answer · Incorrect')).toBeOnTheScreen();
});

test('the results show how often each question was answered correctly', async () => {
  await submitFirstOptions(program, await assignQuiz(program));
  await openResults();

  await pressControl('tab', 'Questions');

  expect(screen.getByText('0 of 1 correct')).toBeOnTheScreen();
});

test('an unsubmitted quiz can be withdrawn', async () => {
  await assignQuiz(program);
  await openResults();
  await pressControl('tab', 'Waiting');

  await pressButton('Withdraw from Ana Rivera');
  await confirmDialog('Withdraw');

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test('a learner reviews a finished quiz from their list', async () => {
  await submitFirstOptions(program, await assignQuiz(program));
  await renderApp(program.trainee, { route: ROUTE_NAMES.quizHistory });

  await pressButton(/Acid–base/);

  expect(await screen.findByText('1 of 2 correct')).toBeOnTheScreen();
});
