import { screen } from '@testing-library/react-native';

import { buildShift, logShift } from '../../../../tests/support/dutyFixtures';
import { createLogProgram, logProcedure } from '../../../../tests/support/logFixtures';
import { editProcedureNotes } from '../../../../tests/support/logSteps';
import { renderApp, waitUntilCached } from '../../../../tests/support/renderApp';
import { createTraineeProgram } from '../../../../tests/support/testProgram';
import { pressButton } from '../../../../tests/support/userSteps';

test('Home links to rejected hours', async () => {
  const { admin, trainee } = await createTraineeProgram();
  const { id, revision } = await logShift(trainee, buildShift(-1));
  await admin.api.post(`/admin/duty-entries/${id}/reject`, { revision, reason: 'Wrong day' });
  await renderApp(trainee);

  await pressButton(/Wrong day/);

  expect(await screen.findByText(/^Rejected by Dana Brooks/)).toBeOnTheScreen();
});

test('a rejected procedure leaves Home once it is corrected offline', async () => {
  const program = await createLogProgram();
  const { id, revision } = await logProcedure(program);
  await program.faculty.api.post(`/procedure-logs/${id}/reject`, {
    revision,
    reason: 'Which side?',
  });
  const { device } = await renderApp(program.trainee);
  await screen.findByText('Rejected: Central line');
  await waitUntilCached(device, '/procedure-types');
  device.networkMonitor.setConnected(false);

  await editProcedureNotes('Right side');
  await pressButton('Back');

  await screen.findByText('Hello, Ana');
  expect(screen.queryByText('Rejected: Central line')).not.toBeOnTheScreen();
});
