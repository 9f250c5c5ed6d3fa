import { screen, within } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { ROUTE_NAMES } from '../../src/constants/routeNames';
import {
  assignEvaluation,
  createEvaluationProgram,
  submitEvaluation,
} from '../support/evaluationFixtures';
import { renderApp } from '../support/renderApp';
import { pressButton, pressControl, pressTab } from '../support/userSteps';

test('check 2: Submit with a required question blank is blocked, and highlights it', async () => {
  const program = await createEvaluationProgram();
  const { id } = await assignEvaluation(program);
  const requiredQuestion = program.template.questions.find((question) => question.required);
  await renderApp(program.faculty, { route: ROUTE_NAMES.evaluation, params: { id } });

  await pressButton('Submit');

  const questionCard = screen.getByTestId(`question-${requiredQuestion.id}`);
  expect(within(questionCard).getByRole('alert')).toHaveTextContent(
    'Answer this question to submit',
  );
  expect(await program.faculty.api.get(`/evaluations/${id}`)).toMatchObject({ status: 'assigned' });
});

test('check 3: the subject signs a submitted evaluation, which is then read-only', async () => {
  const program = await createEvaluationProgram({ requiresSubjectSignature: true });
  const { id } = await submitEvaluation(program);
  await renderApp(program.trainee, { route: ROUTE_NAMES.tasks });
  await pressButton(/Sign: Central line/);

  await pressButton('Sign');

  expect(await screen.findByText('This evaluation has been signed.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  expect(await program.trainee.api.get(`/evaluations/${id}`)).toMatchObject({ status: 'signed' });
});

test('check 10: an assigned focused evaluation is in the Task list with its due date', async () => {
  const { admin, faculty } = await createEvaluationProgram();
  await renderApp(admin);
  await pressTab('Admin');
  await pressButton(/Assign evaluations/);
  await pressButton('Form: Choose');
  await pressControl('radio', /Central line/);
  await pressButton('About: Choose');
  await pressControl('radio', /Ana Rivera/);
  await pressButton('Evaluators: Choose');
  await pressControl('checkbox', /Omar Haddad/);
  await pressButton(/^Done/);
  await pressButton('Assign');
  await screen.findByText('1 evaluation assigned');
  screen.unmount();

  await renderApp(faculty, { route: ROUTE_NAMES.tasks });

  const task = await screen.findByRole('button', { name: /Central line/ });
  const dueDate = dayjs().add(7, 'day').format('MMM D');
  expect(within(task).getByText(`Ana Rivera · due ${dueDate}`)).toBeOnTheScreen();
});
