import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import {
  assignEvaluation,
  createEvaluationProgram,
  submitEvaluation,
} from '../../../../tests/support/evaluationFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import {
  enterText,
  pickDateOrTime,
  pressButton,
  pressControl,
} from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { formatApiDate } from '../../../utils/dates';

let program;

beforeEach(async () => {
  program = await createEvaluationProgram();
});

async function openSubmittedEvaluation() {
  const { id } = await submitEvaluation(program);
  await renderApp(program.admin, { route: ROUTE_NAMES.evaluationReview });
  await pressButton(/Ana Rivera/);
  return id;
}

async function flagEvaluation() {
  const { id } = await submitEvaluation(program);
  return program.admin.api.post(`/admin/evaluations/${id}/flag`, { comment: 'See me' });
}

test('the PD inbox acknowledges many evaluations at once', async () => {
  await Promise.all([submitEvaluation(program, 1), submitEvaluation(program, 2)]);
  await renderApp(program.admin, { route: ROUTE_NAMES.directorInbox });
  await pressButton('Select');
  await pressButton('Select all');

  await pressButton('Acknowledge 2');

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

test('a flag stays visible while selecting in the PD inbox', async () => {
  await flagEvaluation();
  await renderApp(program.admin, { route: ROUTE_NAMES.directorInbox });

  await pressButton('Select');

  expect(screen.getByRole('checkbox', { name: /Flagged/ })).toBeOnTheScreen();
});

test('Back leaves selection mode and keeps the PD inbox open', async () => {
  await submitEvaluation(program);
  await renderApp(program.admin, { route: ROUTE_NAMES.directorInbox });
  await pressButton('Select');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

test.each([
  ['Flag', 'Flag for follow-up', { flagComment: 'See me' }],
  ['Return for changes', 'Return to evaluator', { status: 'returned', reviewComment: 'See me' }],
  ['Void', 'Void evaluation', { status: 'voided', voidReason: 'See me' }],
])('%s stores the administrator’s comment', async (confirmLabel, actionLabel, expectedFields) => {
  const id = await openSubmittedEvaluation();
  await pressButton(actionLabel);
  await enterText(/^(Comment|Reason)$/, 'See me');

  await pressButton(confirmLabel);

  await screen.findByRole('status');
  expect(await program.admin.api.get(`/evaluations/${id}`)).toMatchObject(expectedFields);
});

test('Return needs a comment', async () => {
  await openSubmittedEvaluation();
  await pressButton('Return to evaluator');

  await pressButton('Return for changes');

  expect(await screen.findByRole('alert')).toHaveTextContent('Say what should change');
});

test('an outstanding assignment gets a new due date', async () => {
  const { id } = await assignEvaluation(program);
  const newDueDate = formatApiDate(dayjs().add(1, 'month'));
  await renderApp(program.admin, { route: ROUTE_NAMES.outstandingEvaluations });
  await pressButton(/Omar Haddad/);
  await pressButton('Change due date');

  await pickDateOrTime(newDueDate);

  await screen.findByText('Due date changed');
  expect(formatApiDate((await program.admin.api.get(`/evaluations/${id}`)).dueAt)).toBe(newDueDate);
});

test('Remove flag clears the flag', async () => {
  const { id } = await flagEvaluation();
  await renderApp(program.admin, { route: ROUTE_NAMES.evaluation, params: { id } });

  await pressButton('Remove flag');

  await screen.findByText('Flag removed');
  expect(await program.admin.api.get(`/evaluations/${id}`)).toMatchObject({ flagComment: null });
});

test('outstanding evaluations narrow to one subject', async () => {
  await assignEvaluation(program);
  await assignEvaluation({ ...program, trainee: await program.addTrainee('Li Wen') });
  await renderApp(program.admin, { route: ROUTE_NAMES.outstandingEvaluations });
  await pressButton('About anyone');

  await pressControl('radio', /Li Wen/);

  expect(await screen.findByText('about Li Wen')).toBeOnTheScreen();
  expect(screen.queryByText('about Ana Rivera')).not.toBeOnTheScreen();
});
