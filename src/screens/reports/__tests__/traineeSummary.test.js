import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  assignEvaluation,
  createEvaluationProgram,
  saveEvaluation,
  submitEvaluation,
} from '../../../../tests/support/evaluationFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';

// The summary opens on the period of this many days ago.
const DEFAULT_PERIOD_DAY_OFFSET = -60;

function renderSummary({ admin, trainee }) {
  return renderApp(admin, { route: ROUTE_NAMES.traineeSummary, params: { userId: trainee.id } });
}

test('a trainee sees their scores and comments', async () => {
  const program = await createEvaluationProgram();
  await submitEvaluation(program, DEFAULT_PERIOD_DAY_OFFSET);
  await renderApp(program.trainee);

  await pressButton(/Training summary/);

  expect(await screen.findByText('Yes (1)')).toBeOnTheScreen();
  expect(screen.getByText('Steady hands')).toBeOnTheScreen();
});

test('choosing an earlier period shows its evaluations', async () => {
  const program = await createEvaluationProgram();
  const { observedOn } = await submitEvaluation(program, -400);
  const [year, month] = observedOn.split('-');
  await renderSummary(program);
  await screen.findByText('No comments in this period.');

  await pressControl('radio', `${month < '07' ? 'Jan–Jun' : 'Jul–Dec'} ${year}`);

  expect(await screen.findByText('Steady hands')).toBeOnTheScreen();
});

test('the periods can still be chosen after one fails to load', async () => {
  const program = await createEvaluationProgram();
  await submitEvaluation(program, -400);
  const { device } = await renderSummary(program);
  const [otherPeriod] = await screen.findAllByRole('radio', { checked: false });
  device.networkMonitor.setConnected(false);

  fireEvent.press(otherPeriod);

  await screen.findByText('You’re offline');
  expect(screen.getByRole('radio', { checked: true })).toBeOnTheScreen();
});

test('the PDF keeps markup in a comment as text', async () => {
  const program = await createEvaluationProgram();
  const evaluation = await assignEvaluation(program, DEFAULT_PERIOD_DAY_OFFSET);
  await saveEvaluation(program, evaluation, {
    status: 'submitted',
    comment: '<b>BP</b> <90 & falling',
  });
  const { shareSheet } = (await renderSummary(program)).device;

  await pressButton('Share as PDF');

  await waitFor(() =>
    expect(shareSheet.sharePdf).toHaveBeenCalledWith({
      fileName: expect.stringMatching(/^Ana Rivera .+\.pdf$/),
      html: expect.stringContaining('&lt;b&gt;BP&lt;/b&gt; &lt;90 &amp; falling'),
    }),
  );
});

test('a failure to create the PDF is shown', async () => {
  const { device } = await renderSummary(await createEvaluationProgram());
  device.shareSheet.sharePdf.mockRejectedValue(new Error('printToFileAsync failed'));

  await pressButton('Share as PDF');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});
