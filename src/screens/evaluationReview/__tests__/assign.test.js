import { screen } from '@testing-library/react-native';

import { createEvaluationProgram } from '../../../../tests/support/evaluationFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import { pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

async function openAssignForm() {
  const { admin } = await createEvaluationProgram();
  await renderApp(admin, { route: ROUTE_NAMES.assignEvaluations });
}

test('leaving a half-filled assignment asks first', async () => {
  await openAssignForm();
  await pressControl('radio', 'In 2 weeks');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the subject does not count as an evaluator', async () => {
  await openAssignForm();
  await pressButton('Evaluators: Choose');
  await pressControl('checkbox', /Ana Rivera/);
  await pressButton(/^Done/);
  await pressButton('About: Choose');
  await pressControl('radio', /Ana Rivera/);

  await pressButton('Assign');

  expect(await screen.findByText('Choose at least one person')).toBeOnTheScreen();
});

test('the form picker of a program without forms leads to a new form', async () => {
  const { admin } = await createTestProgram();
  await renderApp(admin, { route: ROUTE_NAMES.assignEvaluations });
  await pressButton('Form: Choose');

  await pressButton('Create a form');

  expect(await screen.findByRole('heading', { name: 'New form' })).toBeOnTheScreen();
});
