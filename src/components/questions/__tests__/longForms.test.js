import { screen } from '@testing-library/react-native';

import {
  assignQuiz,
  buildTextQuestions,
  createQuizProgram,
  createTemplate,
} from '../../../../tests/support/assessmentFixtures';
import {
  assignEvaluation,
  createEvaluationProgram,
} from '../../../../tests/support/evaluationFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { enterText } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { QuestionHeading } from '../QuestionHeading';

// Each render of a question card renders its heading once.
jest.mock('../QuestionHeading', () => ({ QuestionHeading: jest.fn(() => null) }));

const QUESTION_COUNT = 200;

function listRenderedIndexes() {
  return [...new Set(QuestionHeading.mock.calls.map(([props]) => props.index))];
}

/** Returns the indexes of the mounted questions that a keystroke in the second one renders again. */
async function measureKeystroke() {
  await screen.findByLabelText('Topic 2');
  const mountedIndexes = listRenderedIndexes();
  QuestionHeading.mockClear();

  await enterText('Topic 2', 'G');
  await screen.findByText(`1 of ${QUESTION_COUNT}`);
  return listRenderedIndexes().filter((index) => mountedIndexes.includes(index));
}

test('a keystroke in a 200-question evaluation renders one question', async () => {
  const program = await createEvaluationProgram({
    kind: 'evaluation',
    questions: buildTextQuestions(QUESTION_COUNT),
  });
  const { id } = await assignEvaluation(program);
  await renderApp(program.faculty, { route: ROUTE_NAMES.evaluation, params: { id } });

  expect(await measureKeystroke()).toEqual([1]);
});

test('a keystroke in a 200-question quiz renders one question', async () => {
  const program = await createQuizProgram();
  const questions = [...buildTextQuestions(QUESTION_COUNT - 1), program.quiz.questions[0]];
  const quiz = await createTemplate(program.admin, { kind: 'quiz', questions });
  const { id } = await assignQuiz({ ...program, quiz });
  await renderApp(program.trainee, { route: ROUTE_NAMES.quiz, params: { id } });

  expect(await measureKeystroke()).toEqual([1]);
});
