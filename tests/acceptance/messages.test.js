import dayjs from 'dayjs';

import { createSyncedRecord } from '../../dev/lib/syncedWrites';
import { ROUTE_NAMES } from '../../src/constants/routeNames';
import { formatApiDate } from '../../src/utils/dates';
import {
  createMessageProgram,
  startThread,
  waitForPreferences,
  waitForPush,
} from '../support/messageFixtures';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userSteps';

async function verifyNewProcedure({ admin, trainee }, name) {
  const procedureType = await admin.api.post('/admin/procedure-types', { name, requiredCount: 5 });
  const log = await createSyncedRecord(trainee, '/procedure-logs', {
    date: formatApiDate(dayjs().subtract(1, 'day')),
    procedureTypeId: procedureType.id,
    role: 'performed',
    ageBand: '18_64',
    notes: '',
  });
  return admin.api.post(`/procedure-logs/${log.id}/verify`, { revision: log.revision });
}

test('check 8: with procedures off, a verification sends no push, and a message still does', async () => {
  const program = await createMessageProgram();
  const { device } = await renderApp(program.trainee, { route: ROUTE_NAMES.notificationSettings });
  const earlierPush = await waitForPush(device, await verifyNewProcedure(program, 'Paracentesis'));
  await pressControl('switch', 'Procedures');
  await waitForPreferences(program.trainee, { procedures: false });

  await verifyNewProcedure(program, 'Central line');
  const thread = await startThread(program.admin, [program.trainee]);

  const messagePush = await waitForPush(device, thread);
  expect(device.pushService.listPresentedNotifications()).toEqual([earlierPush, messagePush]);
});
