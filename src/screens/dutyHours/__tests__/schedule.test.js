import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import {
  buildShift,
  logShift,
  scheduleShift,
  waitForStoredShifts,
} from '../../../../tests/support/dutyFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import { pickFieldValue, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

async function renderOneSuggestion() {
  const program = await createTraineeProgram();
  await scheduleShift(program, buildShift(-1));
  await renderApp(program.trainee, { route: ROUTE_NAMES.suggestedHours });
  return program;
}

/** 312 h are logged, and a call of 16 h is scheduled in two days. */
async function createProgramAtRisk() {
  const program = await createTraineeProgram();
  for (let day = -24; day < 0; day += 2)
    await logShift(program.trainee, buildShift(day, { hours: 26 }));
  await program.admin.api.put('/admin/duty-rules', {
    ...(await program.admin.api.get('/duty-rules')),
    daysOffPer7: 0,
  });
  await scheduleShift(program, buildShift(2, { hours: 16, shiftType: 'call' }));
  return program;
}

test('logs a scheduled week in 2 taps from Home', async () => {
  const program = await createTraineeProgram();
  const shifts = [-5, -4, -3, -2, -1].map((day) => buildShift(day));
  await Promise.all(shifts.map((shift) => scheduleShift(program, shift)));
  await renderApp(program.trainee);

  await pressButton(/5 scheduled shifts to log/);
  await pressButton('Confirm 5 shifts');

  expect(await waitForStoredShifts(program.trainee, 5)).toEqual(shifts);
});

test('confirms one suggestion in 1 tap', async () => {
  const { trainee } = await renderOneSuggestion();

  await pressButton('Confirm');

  expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
  expect(await waitForStoredShifts(trainee, 1)).toEqual([buildShift(-1)]);
});

test('logs a suggestion with an adjusted end', async () => {
  const { trainee } = await renderOneSuggestion();

  await pressButton('Adjust');
  await pickFieldValue('End', '18:00');
  await pressButton('Save');

  expect(await waitForStoredShifts(trainee, 1)).toEqual([buildShift(-1, { hours: 11 })]);
});

test('dismisses a suggestion without logging it', async () => {
  const { trainee } = await renderOneSuggestion();

  await pressButton('Dismiss');

  expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
  expect(await waitForStoredShifts(trainee, 0)).toEqual([]);
});

test('warns on Home of the call that would exceed the weekly average', async () => {
  const { trainee } = await createProgramAtRisk();

  await renderApp(trainee);

  const weekday = dayjs().add(2, 'day').format('dddd');
  expect(
    await screen.findByText(`${weekday}’s call would put you at 82 h a week`),
  ).toBeOnTheScreen();
});

test('shows the administrator who is at risk', async () => {
  const { admin } = await createProgramAtRisk();
  await renderApp(admin, { route: ROUTE_NAMES.violations });

  await pressControl('tab', 'At risk 1');

  expect(await screen.findByText(/call would put Ana Rivera at 82 h a week$/)).toBeOnTheScreen();
});
