import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { createEvaluationProgram } from '../../../../tests/support/evaluationFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { formatApiDate, formatDate } from '../../../utils/dates';

const startDate = formatApiDate(dayjs().subtract(28, 'day'));
const endDate = formatApiDate(dayjs().subtract(1, 'day'));

function addUsers(admin, role, count) {
  return Array.from({ length: count }, (_, index) =>
    admin.api.post('/admin/users', {
      username: `${role}${index}`,
      displayName: `Other ${role} ${index}`,
      roles: [role],
    }),
  );
}

/** Schedules the program's trainee and faculty member, and as many others as the counts need. */
async function createBlock({ traineeCount, facultyCount }) {
  const { admin, trainee, faculty } = await createEvaluationProgram();
  const otherUsers = await Promise.all([
    ...addUsers(admin, 'trainee', traineeCount - 1),
    ...addUsers(admin, 'faculty', facultyCount - 1),
  ]);
  const rotation = await admin.api.post('/admin/rotations', { name: 'Medical ICU' });
  await admin.api.post('/admin/schedule-entries', {
    kind: 'rotation',
    rotationId: rotation.id,
    userIds: [trainee, faculty, ...otherUsers].map((user) => user.id),
    startDate,
    endDate,
  });
  return admin;
}

async function fillForm() {
  await pressButton('Rotation: Choose');
  await pressControl('radio', 'Medical ICU');
  await pressButton('Form: Choose');
  await pressControl('radio', /Central line/);
  await pressControl('radio', `${formatDate(startDate)} – ${formatDate(endDate)}`);
}

async function listEvaluations(admin) {
  return (await admin.api.get('/admin/evaluations?limit=200')).items;
}

test('assigns a block of 12 trainees and 6 faculty in one form', async () => {
  const admin = await createBlock({ traineeCount: 12, facultyCount: 6 });
  await renderApp(admin, { route: ROUTE_NAMES.assignEvaluations });
  await pressButton(/Assign by rotation/);
  await fillForm();

  await pressButton('Assign 72 evaluations');

  await screen.findByText('72 evaluations assigned');
  expect((await listEvaluations(admin)).map(({ observedOn }) => observedOn)).toEqual(
    Array(72).fill(endDate),
  );
});

test('leaves out an unticked pair when trainees evaluate faculty', async () => {
  const admin = await createBlock({ traineeCount: 2, facultyCount: 1 });
  await renderApp(admin, { route: ROUTE_NAMES.assignByRotation });
  await fillForm();
  await pressControl('radio', 'Trainees');

  await pressControl('checkbox', 'Other trainee 0 about Dr. Omar Haddad');
  await pressButton('Assign 1 evaluation');

  await screen.findByText('1 evaluation assigned');
  expect(await listEvaluations(admin)).toMatchObject([{ evaluatorName: 'Ana Rivera' }]);
});

test('offers no pair that is already assigned', async () => {
  const admin = await createBlock({ traineeCount: 1, facultyCount: 1 });
  const { openRoute } = await renderApp(admin, { route: ROUTE_NAMES.assignByRotation });
  await fillForm();
  await pressButton('Assign 1 evaluation');
  await screen.findByRole('heading', { name: 'Outstanding' });

  openRoute(ROUTE_NAMES.assignByRotation);
  await fillForm();

  expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
});
