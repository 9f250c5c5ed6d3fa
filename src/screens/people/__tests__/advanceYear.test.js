import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import { confirmDialog, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

async function openAdvanceYear() {
  const { admin, addTrainee } = await createTestProgram();
  await Promise.all([addTrainee('Ana Rivera', 2), addTrainee('Sam Okafor', 3)]);
  return { admin, ...(await renderApp(admin, { route: ROUTE_NAMES.advanceYear })) };
}

async function confirmAdvance() {
  await pressButton('Review and advance');
  await confirmDialog('Advance year');
  await screen.findByText('The new academic year has started');
}

async function listTrainees(admin) {
  return (await admin.api.get('/admin/users?role=trainee')).items;
}

test('puts new accounts on hold', async () => {
  await openAdvanceYear();

  expect(await screen.findByRole('radio', { name: 'Hold Ana Rivera' })).toBeChecked();
});

test('advances only the chosen trainee', async () => {
  const { admin } = await openAdvanceYear();
  await pressControl('radio', 'Advance Ana Rivera');

  await confirmAdvance();

  expect(await listTrainees(admin)).toMatchObject([{ pgyLevel: 3 }, { pgyLevel: 3 }]);
});

test('deactivates the graduating class', async () => {
  const { admin } = await openAdvanceYear();
  await pressControl('radio', 'PGY-3');

  await confirmAdvance();

  expect(await listTrainees(admin)).toMatchObject([{ isActive: true }, { isActive: false }]);
});

test('warns that the year was advanced recently', async () => {
  const { openRoute } = await openAdvanceYear();
  await pressControl('radio', 'Advance Ana Rivera');
  await confirmAdvance();

  openRoute(ROUTE_NAMES.advanceYear);

  expect(await screen.findByText(/The year was already advanced/)).toBeOnTheScreen();
});
