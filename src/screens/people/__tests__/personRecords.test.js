import { screen } from '@testing-library/react-native';

import {
  createEvaluationProgram,
  submitEvaluation,
} from '../../../../tests/support/evaluationFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { pressButton } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

let program;

beforeEach(async () => {
  program = await createEvaluationProgram();
});

function openPerson({ id }) {
  return renderApp(program.admin, { route: ROUTE_NAMES.person, params: { id } });
}

test('Evaluations lists only those about the person', async () => {
  const [trainee, faculty] = await Promise.all([
    program.addTrainee('Li Wen'),
    program.addFaculty('Dr. Yuna Kim'),
  ]);
  await submitEvaluation(program);
  await submitEvaluation({ ...program, trainee, faculty });
  await openPerson(trainee);

  await pressButton('Evaluations');

  expect(await screen.findByText('Dr. Yuna Kim')).toBeOnTheScreen();
  expect(screen.queryByText('Dr. Omar Haddad')).not.toBeOnTheScreen();
});

test('Send a message addresses the person', async () => {
  await openPerson(program.trainee);

  await pressButton('Send a message');

  expect(await screen.findByRole('button', { name: 'To: Ana Rivera' })).toBeOnTheScreen();
});

test('a faculty member has no training records', async () => {
  await openPerson(program.faculty);

  await screen.findByRole('heading', { name: 'Records' });

  expect(screen.queryByRole('heading', { name: 'Training' })).not.toBeOnTheScreen();
});

test('an administrator can add to a faculty member’s portfolio', async () => {
  await openPerson(program.faculty);

  await pressButton('Portfolio');

  expect(await screen.findByRole('button', { name: 'Add document' })).toBeOnTheScreen();
});
