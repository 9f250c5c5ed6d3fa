import { screen } from '@testing-library/react-native';

import {
  createEvaluationProgram,
  submitEvaluation,
} from '../../../../tests/support/evaluationFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { enterText, pressButton } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

async function typeSignatureComment() {
  const program = await createEvaluationProgram({ requiresSubjectSignature: true });
  const { id } = await submitEvaluation(program);
  const { device } = await renderApp(program.trainee, {
    route: ROUTE_NAMES.evaluation,
    params: { id },
  });
  await pressButton('Add a comment');
  await enterText('Comment', 'Thank you');
  return { device, id, program };
}

test.each([
  ['trainee', /Dr. Omar Haddad/],
  ['faculty', /Ana Rivera/],
])('the %s opens a finished evaluation from their history', async (role, otherPersonName) => {
  const program = await createEvaluationProgram();
  await submitEvaluation(program);
  await renderApp(program[role], { route: ROUTE_NAMES.evaluationHistory });

  await pressButton(otherPersonName);

  expect(await screen.findByText('Steady hands')).toBeOnTheScreen();
});

test('an evaluation submitted early does not present its due date as observed', async () => {
  const program = await createEvaluationProgram();
  const { id } = await submitEvaluation(program, 3);

  await renderApp(program.trainee, { route: ROUTE_NAMES.evaluation, params: { id } });

  await screen.findByText('Steady hands');
  expect(screen.queryByText(/^Observed/)).not.toBeOnTheScreen();
});

test('a signature carries the subject’s comment', async () => {
  const { id, program } = await typeSignatureComment();

  await pressButton('Sign with a comment');

  await screen.findByText('Signed by Ana Rivera');
  expect(await program.faculty.api.get(`/evaluations/${id}`)).toMatchObject({
    signatureComment: 'Thank you',
  });
});

test('signing offline says that it needs a connection and keeps the comment', async () => {
  const { device } = await typeSignatureComment();
  device.networkMonitor.setConnected(false);

  await pressButton('Sign with a comment');

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Thank you');
});
