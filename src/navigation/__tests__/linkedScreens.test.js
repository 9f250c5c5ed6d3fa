import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/renderApp';
import { createTraineeProgram } from '../../../tests/support/testProgram';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { prefetchUncachedQueries } from '../../services/queryClient';

jest.mock('../../services/queryClient', () => {
  const actual = jest.requireActual('../../services/queryClient');
  return { ...actual, prefetchUncachedQueries: jest.fn(actual.prefetchUncachedQueries) };
});

let program;

beforeAll(async () => {
  program = await createTraineeProgram();
});

/** Starts the app, and returns its `openRoute` once the latest round of prefetching has ended. */
async function renderPrefetchedApp(account) {
  prefetchUncachedQueries.mockClear();
  const { openRoute } = await renderApp(account);

  await waitFor(async () => {
    const { results, lastCall } = prefetchUncachedQueries.mock;
    const signal = lastCall.at(-1);
    await results.at(-1).value;
    expect(signal.aborted).toBe(false);
  });
  return openRoute;
}

async function listRoutesWithSkeleton(account, routeNames) {
  const openRoute = await renderPrefetchedApp(account);
  return routeNames.filter((routeName) => {
    openRoute(routeName);
    return screen.queryAllByLabelText('Loading').length > 0;
  });
}

test('the lists that Home links to open without a skeleton', async () => {
  const routeNames = [
    ROUTE_NAMES.evaluationHistory,
    ROUTE_NAMES.attendanceHistory,
    ROUTE_NAMES.quizHistory,
  ];

  expect(await listRoutesWithSkeleton(program.trainee, routeNames)).toEqual([]);
});

test('the lists that the Admin tab links to open without a skeleton', async () => {
  const routeNames = [
    ROUTE_NAMES.directorInbox,
    ROUTE_NAMES.evaluationReview,
    ROUTE_NAMES.violations,
    ROUTE_NAMES.hourVerification,
    ROUTE_NAMES.outstandingEvaluations,
    ROUTE_NAMES.pendingLogs,
    ROUTE_NAMES.programAttendance,
    ROUTE_NAMES.programConferences,
    ROUTE_NAMES.templates,
    ROUTE_NAMES.programSchedule,
    ROUTE_NAMES.learningMaterials,
    ROUTE_NAMES.quizResults,
  ];

  expect(await listRoutesWithSkeleton(program.admin, routeNames)).toEqual([]);
});

test('a record opens with its copy from a cached list', async () => {
  const openRoute = await renderPrefetchedApp(program.admin);

  openRoute(ROUTE_NAMES.person, { id: program.trainee.id });

  expect(screen.getByText(program.trainee.username)).toBeOnTheScreen();
});
