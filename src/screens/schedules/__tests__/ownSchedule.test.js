import { act, screen, within } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { launchApp, renderApp, waitUntilCached } from '../../../../tests/support/renderApp';
import {
  createConference,
  scheduleCall,
  scheduleRotation,
} from '../../../../tests/support/scheduleFixtures';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import {
  pickDateOrTime,
  pressButton,
  pressControl,
  pressTab,
} from '../../../../tests/support/userSteps';
import { getScheduleQuery } from '../../../services/schedulesApi';
import { formatApiDate, getWeekStart } from '../../../utils/dates';

const NEXT_MONDAY = getWeekStart().add(1, 'week');
const TOMORROW_NOON = dayjs().add(1, 'day').hour(12).startOf('hour');

// React and the test runner wait on these, so only the clock and its timers are faked.
const SCHEDULING_FUNCTIONS = ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'];

afterEach(() => {
  jest.useRealTimers();
});

async function openSchedulesTab({ trainee }) {
  await renderApp(trainee);
  await pressTab('Schedules');
}

async function findDay(date) {
  return within(await screen.findByTestId(`day-${formatApiDate(date)}`));
}

/** Fills the cache now, then starts the app without a connection at `laterTime`. */
async function relaunchOffline({ trainee }, laterTime) {
  const { device } = await renderApp(trainee);
  const [, { from }] = getScheduleQuery(laterTime).queryKey;
  await waitUntilCached(device, '/home');
  await waitUntilCached(device, from);
  screen.unmount();

  device.networkMonitor.setConnected(false);
  jest.useFakeTimers({ now: laterTime.toDate(), doNotFake: SCHEDULING_FUNCTIONS });
  await launchApp(device);
}

test('lists an overnight call on both of its days', async () => {
  const program = await createTraineeProgram();
  const tuesday = NEXT_MONDAY.add(1, 'day');
  await scheduleCall(program, { start: NEXT_MONDAY.hour(19), end: tuesday.hour(7) });
  await openSchedulesTab(program);

  await pressButton('Next week');

  expect((await findDay(NEXT_MONDAY)).getByText(/12 h, until Tue/)).toBeOnTheScreen();
  expect((await findDay(tuesday)).getByText(/since Mon/)).toBeOnTheScreen();
  expect((await findDay(tuesday.add(1, 'day'))).getByText('Nothing scheduled')).toBeOnTheScreen();
});

test('shows only the selected day in the day view', async () => {
  await openSchedulesTab(await createTraineeProgram());
  await pressButton('Next week');

  await pressControl('tab', 'Day');
  await pressControl('radio', /^Wednesday/);

  await findDay(NEXT_MONDAY.add(2, 'day'));
  expect(screen.getAllByTestId(/^day-/)).toHaveLength(1);
});

test('jumps to a date months ahead', async () => {
  const program = await createTraineeProgram();
  const date = formatApiDate(dayjs().add(4, 'month'));
  await scheduleRotation(program, date, date);
  await openSchedulesTab(program);

  await pressButton(/Go to a date/);
  await pickDateOrTime(date);

  expect(await screen.findByText('Medical ICU')).toBeOnTheScreen();
});

test('returns to today from another week', async () => {
  await openSchedulesTab(await createTraineeProgram());
  await pressButton('Next week');

  await pressButton('Go to today');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('opens a conference from its entry', async () => {
  const program = await createTraineeProgram();
  await createConference(program, { minutesFromNow: -10, topic: 'Early sepsis' });
  await openSchedulesTab(program);

  await pressButton(/Grand Rounds/, await findDay(dayjs()));

  expect(await screen.findByText('Early sepsis')).toBeOnTheScreen();
});

test('offers the scanner on Home when nothing is scheduled', async () => {
  await renderApp((await createTraineeProgram()).trainee);

  await pressButton(/Scan a check-in code/);

  expect(await screen.findByLabelText('Session code')).toBeOnTheScreen();
});

test('shows the right entries on Home the next day without a connection', async () => {
  const program = await createTraineeProgram();
  const todayNoon = TOMORROW_NOON.subtract(1, 'day');
  await scheduleCall(program, { title: 'Ward call', start: todayNoon, end: todayNoon.hour(18) });
  await scheduleCall(program, {
    title: 'ICU call',
    start: TOMORROW_NOON,
    end: TOMORROW_NOON.hour(18),
  });

  await relaunchOffline(program, TOMORROW_NOON);

  expect(await screen.findByText('ICU call')).toBeOnTheScreen();
  expect(screen.queryByText('Ward call')).toBeNull();
});

test('shows Check in on Home by the clock, without a request', async () => {
  const program = await createTraineeProgram();
  await createConference(program, { start: TOMORROW_NOON, end: TOMORROW_NOON.hour(13) });
  await relaunchOffline(program, TOMORROW_NOON.subtract(31, 'minute'));
  await screen.findByText('Grand Rounds');
  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});
