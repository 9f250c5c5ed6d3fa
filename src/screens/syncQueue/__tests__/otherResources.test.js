import { screen } from '@testing-library/react-native';

import {
  assignEvaluation,
  createEvaluationProgram,
} from '../../../../tests/support/evaluationFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import { enterText, pressButton } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

test('a queued evaluation draft opens from the sync screen', async () => {
  const program = await createEvaluationProgram();
  const { id } = await assignEvaluation(program);
  const { device } = await renderApp(program.faculty, {
    route: ROUTE_NAMES.evaluation,
    params: { id },
  });
  await screen.findByLabelText('Comments');
  device.networkMonitor.setConnected(false);
  await enterText('Comments', 'Steady hands');
  await pressButton(/1 waiting/);

  await pressButton(/Central line · Ana Rivera/);

  expect(await screen.findByLabelText('Comments')).toHaveDisplayValue('Steady hands');
});

test.each([
  ['Duty hours', ROUTE_NAMES.dutyEntryForm],
  ['Leave', ROUTE_NAMES.leaveForm],
])('a queued "%s" item opens for editing from the sync screen', async (resourceName, route) => {
  const { device } = await renderApp(await (await createTestProgram()).addTrainee(), { route });
  await screen.findByRole('button', { name: 'Save' });
  device.networkMonitor.setConnected(false);
  await pressButton('Save');
  await screen.findByText('Hello, Ana');
  await pressButton(/1 waiting/);

  await pressButton(new RegExp(`${resourceName} · saved`));

  expect(await screen.findByRole('heading', { name: /^Edit/ })).toBeOnTheScreen();
});
