import { screen, waitFor } from '@testing-library/react-native';

import {
  assignQuiz,
  createQuizProgram,
  submitFirstOptions,
} from '../../../../tests/support/assessmentFixtures';
import { FAULTS, startFaultProxy } from '../../../../tests/support/faultProxy';
import { renderApp, restartApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { getTestServer } from '../../../../tests/support/testProgram';
import { confirmDialog, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { STORAGE_AREAS, getAreaPrefix, listStorageKeys } from '../../../utils/storageKeys';

let program;
let attempt;
let proxy;
let app;

beforeEach(async () => {
  program = await createQuizProgram();
  attempt = await assignQuiz(program);
  proxy = await startFaultProxy(getTestServer().baseUrl);
  app = await renderApp(program.trainee, { adapters: { apiBaseUrl: proxy.baseUrl } });
  await waitUntilCached(app.device, `/quiz-attempts/${attempt.id}`);
});

afterEach(() => proxy.stopProxy());

function openQuiz({ openRoute } = app) {
  openRoute(ROUTE_NAMES.quiz, { id: attempt.id });
}

async function chooseAnswers(labels = ['Acidemia', 'Lactate']) {
  openQuiz();
  for (const label of labels) await pressControl('radio', label);
}

async function submitQuiz() {
  await pressButton('Submit');
  await confirmDialog('Submit');
}

test('submitting shows the score', async () => {
  await chooseAnswers(['Acidemia', 'Diarrhea']);

  await submitQuiz();

  expect(await screen.findByText('50%')).toBeOnTheScreen();
});

test('a wrong answer is shown beside the correct one', async () => {
  await chooseAnswers(['Acidemia', 'Diarrhea']);

  await submitQuiz();

  expect(await screen.findByTestId(`answer-${program.quiz.questions[1].id}`)).toHaveTextContent(
    /IncorrectDiarrhea.*Correct answerLactate/,
  );
});

test('Submit highlights an unanswered question', async () => {
  await chooseAnswers(['Acidemia']);

  await pressButton('Submit');

  expect(screen.getByTestId(`question-${program.quiz.questions[1].id}`)).toHaveTextContent(
    /Answer this question to submit/,
  );
});

test('a quiz that was never opened opens offline', async () => {
  app.device.networkMonitor.setConnected(false);

  openQuiz();

  expect(await screen.findByText('1. What does pH 7.2 show?')).toBeOnTheScreen();
});

test('a prefetched quiz opens without a skeleton', () => {
  openQuiz();

  expect(screen.getByText('1. What does pH 7.2 show?')).toBeOnTheScreen();
});

test('an offline quiz says that submitting needs a connection', async () => {
  app.device.networkMonitor.setConnected(false);

  openQuiz();

  expect(await screen.findByText(/Submitting needs a connection/)).toBeOnTheScreen();
});

test('answers survive leaving the screen', async () => {
  await chooseAnswers(['Acidemia']);
  await pressButton('Back');

  openQuiz();

  expect(await screen.findByRole('radio', { name: 'Acidemia' })).toBeChecked();
});

test('answers survive a killed app', async () => {
  await chooseAnswers(['Acidemia']);

  openQuiz(await restartApp(app.device));

  expect(await screen.findByRole('radio', { name: 'Acidemia' })).toBeChecked();
});

test.each([
  ['a server error', FAULTS.serverError, 'Server busy, try again'],
  ['a lost response', FAULTS.dropResponse, /This needs a connection/],
])('after %s, submitting again shows the score', async (_description, fault, expectedMessage) => {
  proxy.chooseFault = (request) => request.url.endsWith('/submit') && fault;
  await chooseAnswers();
  await submitQuiz();
  await screen.findAllByText(expectedMessage);

  proxy.chooseFault = () => undefined;
  await submitQuiz();

  expect(await screen.findByText('100%')).toBeOnTheScreen();
});

test('a quiz submitted on another device shows that result', async () => {
  await chooseAnswers();
  await pressButton('Submit');
  await submitFirstOptions(program, attempt);

  await confirmDialog('Submit');

  expect(await screen.findByText('50%')).toBeOnTheScreen();
});

test('submitting removes the stored answers', async () => {
  await chooseAnswers();

  await submitQuiz();

  await waitFor(async () =>
    expect(
      await listStorageKeys(app.device.keyValueStore, getAreaPrefix(STORAGE_AREAS.draft)),
    ).toEqual([]),
  );
});

test('an answer that cannot be stored is reported', async () => {
  jest.spyOn(app.device.keyValueStore, 'setItem').mockRejectedValue(new Error('disk is full'));

  await chooseAnswers(['Acidemia']);

  expect(await screen.findByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
});
