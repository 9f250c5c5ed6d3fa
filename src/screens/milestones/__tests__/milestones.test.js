import { screen, within } from '@testing-library/react-native';

import {
  createSubcompetency,
  submitFacultyRating,
} from '../../../../tests/support/assessmentFixtures';
import { renderApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import { pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

const LEVEL_DESCRIPTIONS = ['Uses a checklist', '', 'Gets a focused story', '', 'Coaches others'];

let program;
let history;

beforeEach(async () => {
  const { admin, addTrainee, addFaculty } = await createTestProgram();
  const [trainee, faculty] = await Promise.all([addTrainee(), addFaculty()]);
  program = { admin, trainee, faculty };
  history = await createSubcompetency(admin, { levelDescriptions: LEVEL_DESCRIPTIONS });
});

function rateHistory(level, options) {
  return submitFacultyRating(program, { subcompetency: history, level, ...options });
}

function openOwnMilestones() {
  return renderApp(program.trainee, { route: ROUTE_NAMES.milestones });
}

test('a missing rating is a gap, never 0', async () => {
  await rateHistory(3.5);

  await openOwnMilestones();

  expect(
    await screen.findByLabelText('Patient care: You not rated, Faculty 3.5'),
  ).toBeOnTheScreen();
  expect(
    within(screen.getByRole('button', { name: /History/ })).getByText('You –'),
  ).toBeOnTheScreen();
});

test('a returned evaluation leaves the chart', async () => {
  await rateHistory(2);
  const { id } = await rateHistory(5);
  await program.admin.api.post(`/admin/evaluations/${id}/return`, { comment: 'Wrong trainee' });

  await openOwnMilestones();

  expect(
    await screen.findByLabelText('Patient care: You not rated, Faculty 2.0'),
  ).toBeOnTheScreen();
});

test('a submitted self-assessment appears beside the faculty rating', async () => {
  await rateHistory(3);
  const { openRoute } = await openOwnMilestones();

  await pressButton('Start self-assessment');
  await pressControl('radio', 'Level 2.5');
  await pressButton('Submit');
  await screen.findByText('Evaluation submitted');
  openRoute(ROUTE_NAMES.milestones);

  expect(await screen.findByLabelText('Patient care: You 2.5, Faculty 3.0')).toBeOnTheScreen();
});

test('an unfinished self-assessment continues offline, with its level descriptions', async () => {
  const { id } = await program.trainee.api.post('/self-assessments');
  const { device, openRoute } = await renderApp(program.trainee);
  await waitUntilCached(device, '/milestones');
  await waitUntilCached(device, `/evaluations/${id}`);
  device.networkMonitor.setConnected(false);
  openRoute(ROUTE_NAMES.milestones);

  await pressButton('Continue self-assessment');
  await pressButton('Show level descriptions');

  expect(screen.getByText('Gets a focused story')).toBeOnTheScreen();
});

test('choosing a review period shows its ratings', async () => {
  await rateHistory(2, { observedOn: '2025-03-01' });
  await rateHistory(4);
  await openOwnMilestones();

  await pressControl('radio', 'Jan–Jun 2025');

  expect(screen.getByText('Faculty 2.0')).toBeOnTheScreen();
});

test('the newest period with a rating opens first', async () => {
  await rateHistory(2, { observedOn: '2025-09-01' });

  await openOwnMilestones();

  expect(await screen.findByRole('radio', { name: 'Jul–Dec 2025' })).toBeChecked();
});

test('the trend of a subcompetency has a gap for an unrated period', async () => {
  await rateHistory(2, { observedOn: '2024-09-01' });
  await rateHistory(3, { observedOn: '2025-09-01' });
  await openOwnMilestones();

  await pressButton(/History/);

  expect(
    await screen.findByLabelText(
      /Faculty 2.0; Jan–Jun 2025: You not rated, Faculty not rated; Jul–Dec 2025: You not rated, Faculty 3.0/,
    ),
  ).toBeOnTheScreen();
});

describe('an administrator who opens a trainee’s milestones', () => {
  beforeEach(async () => {
    await rateHistory(3, { isAnonymous: true });
    await renderApp(program.admin, { route: ROUTE_NAMES.traineeMilestones });
    await pressButton(/Ana Rivera/);
  });

  test('sees anonymous ratings in the chart', async () => {
    expect(
      await screen.findByLabelText('Patient care: Self not rated, Faculty 3.0'),
    ).toBeOnTheScreen();
  });

  test('is told that the trainee does not see them', async () => {
    expect(await screen.findByText('Ana sees these figures without them.')).toBeOnTheScreen();
  });
});

test('an anonymous rating is invisible to its subject', async () => {
  await rateHistory(3, { isAnonymous: true });

  await openOwnMilestones();

  expect(await screen.findByText('No ratings yet')).toBeOnTheScreen();
});
