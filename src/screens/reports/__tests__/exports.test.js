import { act, screen, waitFor } from '@testing-library/react-native';

import { createSyncedRecord } from '../../../../dev/lib/syncedWrites';
import {
  createEvaluationProgram,
  submitEvaluation,
} from '../../../../tests/support/evaluationFixtures';
import { renderApp } from '../../../../tests/support/renderApp';
import { createTestProgram } from '../../../../tests/support/testProgram';
import { pickDateOrTime, pressButton, pressControl } from '../../../../tests/support/userSteps';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { formatApiDate } from '../../../utils/dates';

async function renderOwnExports() {
  const trainee = await (await createTestProgram()).addTrainee();
  const { device } = await renderApp(trainee, { route: ROUTE_NAMES.ownExports });
  return { trainee, device };
}

async function shareExport({ shareSheet }) {
  await pressButton('Share as CSV');
  await waitFor(() => expect(shareSheet.shareContent).toHaveBeenCalled());
  return Buffer.from(shareSheet.shareContent.mock.lastCall[0].content).toString();
}

test('shares own patient logs with their byte-order mark', async () => {
  const { trainee, device } = await renderOwnExports();
  await createSyncedRecord(trainee, '/patient-logs', {
    date: formatApiDate(),
    setting: 'icu',
    diagnosis: 'Guillain–Barré syndrome',
    ageBand: '18_64',
  });
  await pressControl('radio', /Patient logs/);

  expect(await shareExport(device)).toMatch(/^\ufeffTrainee,.*ICU,Guillain–Barré syndrome/s);
});

test('an administrator exports the evaluations of one person', async () => {
  const program = await createEvaluationProgram();
  await submitEvaluation(program);
  await submitEvaluation({ ...program, trainee: await program.addTrainee('Li Wen') });
  const { device } = await renderApp(program.admin, { route: ROUTE_NAMES.programExports });
  await pressButton('Person: Everyone');
  await pressControl('radio', /Li Wen/);

  const text = await shareExport(device);

  expect(text).toContain('Li Wen');
  expect(text).not.toContain('Ana Rivera');
});

test('says so instead of sharing an empty file', async () => {
  const { device } = await renderOwnExports();

  await pressButton('Share as CSV');

  expect(await screen.findByText('There are no records for this choice')).toBeOnTheScreen();
  expect(device.shareSheet.shareContent).not.toHaveBeenCalled();
});

test('shows the server’s refusal of a date under its field', async () => {
  await renderOwnExports();
  await pressControl('radio', 'Other');
  await pressButton(/^First day/);
  await pickDateOrTime(`${new Date().getFullYear() + 1}-12-31`);

  await pressButton('Share as CSV');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The last day can’t be before the first',
  );
});

test('exporting offline says that it needs a connection', async () => {
  const { device } = await renderOwnExports();
  act(() => device.networkMonitor.setConnected(false));

  await pressButton('Share as CSV');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});
