import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../tests/support/renderApp';
import { createConference } from '../../../../tests/support/scheduleFixtures';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import { confirmDialog, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

test('records several people at a past conference', async () => {
  const program = await createTraineeProgram();
  await Promise.all([
    program.addTrainee('Li Wen'),
    createConference(program, { minutesFromNow: -600 }),
  ]);
  await renderApp(program.admin, { route: ROUTE_NAMES.programAttendance });

  await pressButton(/Grand Rounds/);
  await pressButton('Add people');
  await pressControl('checkbox', 'Trainees');
  await pressButton('Record attendance for 2');

  expect(await screen.findByText('2 checked in')).toBeOnTheScreen();
  expect(await screen.findByText(/2 of 2 trainees/)).toBeOnTheScreen();
});

test('keeps the selection when recording needs a connection', async () => {
  const program = await createTraineeProgram();
  const { id } = await createConference(program);
  const { device } = await renderApp(program.admin, {
    route: ROUTE_NAMES.conferenceAttendance,
    params: { id },
  });
  await pressButton('Add people');
  await pressControl('checkbox', /Ana Rivera/);
  device.networkMonitor.setConnected(false);

  await pressButton('Record attendance for 1');

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByRole('checkbox', { name: /Ana Rivera/ })).toBeChecked();
});

test('removes a mistaken attendance after confirmation', async () => {
  const program = await createTraineeProgram();
  const { id, code } = await createConference(program);
  await program.trainee.api.post('/attendance', { code });
  await renderApp(program.admin, { route: ROUTE_NAMES.conferenceAttendance, params: { id } });

  await pressButton('Remove Ana Rivera');
  await confirmDialog('Remove');

  expect(await screen.findByText('Nobody is checked in')).toBeOnTheScreen();
});

test('shows each trainee’s attendance rate', async () => {
  const program = await createTraineeProgram();
  await createConference(program, { minutesFromNow: -600 });
  const { code } = await createConference(program);
  await program.trainee.api.post('/attendance', { code });
  await renderApp(program.admin, { route: ROUTE_NAMES.programAttendance });

  await pressControl('tab', 'By person');
  await pressButton('Since July 1');
  await pressControl('radio', 'Last 30 days');

  expect(await screen.findByText('PGY-2 · attended 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();
});
