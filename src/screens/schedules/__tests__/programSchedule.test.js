import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { renderApp } from '../../../../tests/support/renderApp';
import { scheduleCall, scheduleRotation } from '../../../../tests/support/scheduleFixtures';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import {
  confirmDialog,
  enterText,
  pickFieldValue,
  pressButton,
  pressControl,
} from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { formatApiDate, getWeekStart } from '../../../utils/dates';

const NEXT_MONDAY = getWeekStart().add(1, 'week');

/** Opens the form for next Monday, with every trainee chosen. */
async function openEntryForm({ admin }) {
  await renderApp(admin, {
    route: ROUTE_NAMES.scheduleEntryForm,
    params: { date: formatApiDate(NEXT_MONDAY) },
  });
  await pressButton(/^People/);
  await pressControl('checkbox', 'Trainees');
  await pressButton(/^Done/);
}

async function openCallForm(program) {
  await openEntryForm(program);
  await pressControl('radio', 'Call');
  await enterText('Title', 'Night call');
}

async function openScheduleWithCall() {
  const program = await createTraineeProgram();
  await scheduleCall(program, { start: dayjs(), end: dayjs().add(12, 'hour') });
  await renderApp(program.admin, { route: ROUTE_NAMES.programSchedule });
}

async function listOwnEntries({ trainee }) {
  return (await trainee.api.get('/schedule-entries')).items;
}

test('schedules an overnight call for several people at once', async () => {
  const program = await createTraineeProgram();
  await program.addTrainee('Li Wen');
  await openCallForm(program);

  await pickFieldValue('Start time', '19:00');
  await pickFieldValue('End time', '07:00');
  await pressButton('Save');

  await screen.findByText('Scheduled for 2 people');
  const [{ start, end }] = await listOwnEntries(program);
  expect(new Date(start)).toEqual(NEXT_MONDAY.hour(19).toDate());
  expect(new Date(end)).toEqual(NEXT_MONDAY.add(1, 'day').hour(7).toDate());
});

test('warns of a violation that a call would cause, and still saves it', async () => {
  await openCallForm(await createTraineeProgram());

  await pickFieldValue('End date', formatApiDate(NEXT_MONDAY.add(1, 'day')));
  await pickFieldValue('End time', '14:00');
  await screen.findByText(/would keep Ana Rivera on duty for 30 h/);
  await pressButton('Save');

  expect(await screen.findByText('Scheduled for 1 person')).toBeOnTheScreen();
});

test('refuses an end before the start', async () => {
  await openCallForm(await createTraineeProgram());

  await pickFieldValue('End date', formatApiDate(NEXT_MONDAY.subtract(1, 'day')));
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('The end must be after the start');
});

test('schedules four weeks of a rotation that is created in the same form', async () => {
  const program = await createTraineeProgram();
  await openEntryForm(program);

  await pressButton('New rotation');
  await enterText('Name', 'Cardiology');
  await pressButton('Save rotation');
  await screen.findByRole('button', { name: 'Rotation: Cardiology' });
  await pressButton('Save');

  await screen.findByText('Scheduled for 1 person');
  expect(await listOwnEntries(program)).toMatchObject([
    {
      title: 'Cardiology',
      startDate: formatApiDate(NEXT_MONDAY),
      endDate: formatApiDate(NEXT_MONDAY.add(27, 'day')),
    },
  ]);
});

test('shows an edited entry in the list', async () => {
  await openScheduleWithCall();

  await pressButton(/Ana Rivera/);
  await enterText('Title', 'Backup call');
  await pressButton('Save');

  expect(await screen.findByText('Call · Backup call')).toBeOnTheScreen();
});

test('cancels an entry after confirmation', async () => {
  await openScheduleWithCall();

  await pressButton(/Ana Rivera/);
  await pressButton('Cancel this entry');
  await confirmDialog('Cancel entry');

  expect(await screen.findByText('Nothing on this day')).toBeOnTheScreen();
});

test('lists the outgoing call before the incoming one', async () => {
  const program = await createTraineeProgram();
  const handover = dayjs().hour(7);
  const outgoingTrainee = await program.addTrainee('Li Wen');
  await scheduleCall(program, { start: handover, end: handover.add(1, 'day') });
  await scheduleCall(
    { ...program, trainee: outgoingTrainee },
    { start: handover.subtract(1, 'day'), end: handover },
  );

  await renderApp(program.admin, { route: ROUTE_NAMES.programSchedule });

  const [firstRow] = await screen.findAllByRole('button', { name: /Ana Rivera|Li Wen/ });
  expect(firstRow).toHaveTextContent(/Li Wen/);
});

test('clears a filter that hides everything', async () => {
  await openScheduleWithCall();

  await pressButton('All types');
  await pressControl('radio', 'Clinic');
  await pressButton('Clear');

  expect(await screen.findByText('Ana Rivera')).toBeOnTheScreen();
});

test('starts a new entry with the filtered person and type', async () => {
  await openScheduleWithCall();
  await pressButton('Everyone');
  await pressControl('radio', /Ana Rivera/);
  await pressButton('All types');
  await pressControl('radio', 'Clinic');

  await pressButton('Add');

  expect(await screen.findByRole('button', { name: 'People: Ana Rivera' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Clinic' })).toBeChecked();
});

test('says beside the field that a rotation’s name is taken', async () => {
  const { admin } = await createTraineeProgram();
  await admin.api.post('/admin/rotations', { name: 'Wards' });
  await renderApp(admin, { route: ROUTE_NAMES.rotations });

  await pressButton('New rotation');
  await enterText('Name', 'wards');
  await pressButton('Save rotation');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'A rotation with this name already exists',
  );
});

test('says why a scheduled rotation cannot be deleted', async () => {
  const program = await createTraineeProgram();
  await scheduleRotation(program, formatApiDate(), formatApiDate());
  await renderApp(program.admin, { route: ROUTE_NAMES.rotations });

  await pressButton('Delete Medical ICU');
  await confirmDialog('Delete');

  expect(await screen.findByText(/is on someone’s schedule/)).toBeOnTheScreen();
});
