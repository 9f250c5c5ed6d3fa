// A phone sends the writes that it queued while it had no connection.
import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { startSimulatedPhone } from './simulatedPhone';
import { RESOURCES } from '../../src/constants/resources';
import { FAULTS, startFaultProxy } from '../support/faultProxy';
import { getTestServer, createTraineeProgram } from '../support/testProgram';

let proxy;
let phone;

beforeEach(async () => {
  const { trainee } = await createTraineeProgram();
  proxy = await startFaultProxy(getTestServer().baseUrl);
  phone = await startSimulatedPhone(trainee, proxy.baseUrl);
  await phone.refreshList(RESOURCES.patientLogs);
  await phone.refreshList(RESOURCES.dutyEntries);
  proxy.chooseFault = () => FAULTS.dropRequest;
});

afterEach(() => {
  phone.stopPhone();
  proxy.stopProxy();
});

function savePatient(diagnosis, { id = randomUUID(), ...fields } = {}) {
  const payload = { date: '2025-03-03', setting: 'icu', ageBand: '18_64', diagnosis, ...fields };
  const change = { resource: RESOURCES.patientLogs, id, baseRevision: 0, payload };
  return phone.getQueue().saveRecord(change);
}

function saveShift(startHour, endHour, id = randomUUID()) {
  const payload = {
    start: `2025-03-03T${startHour}:00:00Z`,
    end: `2025-03-03T${endHour}:00:00Z`,
    shiftType: 'regular',
  };
  const change = { resource: RESOURCES.dutyEntries, id, baseRevision: 0, payload };
  return phone.getQueue().saveRecord(change);
}

/** Restores the connection, and resolves once `waitingCount` records are left to send. */
function sendBacklog({ chooseFault = () => undefined, waitingCount = 0 } = {}) {
  proxy.chooseFault = chooseFault;
  phone.getQueue().retryAll();
  return waitFor(() => expect(phone.countWaitingRecords()).toBe(waitingCount));
}

function getSyncStatesByDiagnosis() {
  const logs = phone.listVisibleRecords(RESOURCES.patientLogs);
  return Object.fromEntries(logs.map((log) => [log.diagnosis, log.syncState]));
}

test('every sent record stays in its list', async () => {
  await savePatient('Sepsis');
  await saveShift(10, 12);
  await savePatient('Asthma');

  await sendBacklog();

  expect(getSyncStatesByDiagnosis()).toEqual({ Sepsis: 'synced', Asthma: 'synced' });
  expect(phone.listVisibleRecords(RESOURCES.dutyEntries)).toMatchObject([{ syncState: 'synced' }]);
});

test('a refusal fails only its own record', async () => {
  await savePatient('Sepsis');
  await savePatient('Gout', { date: '2999-01-01' });
  await savePatient('Asthma');

  await sendBacklog();

  expect(getSyncStatesByDiagnosis()).toEqual({
    Sepsis: 'synced',
    Gout: 'failed',
    Asthma: 'synced',
  });
});

test('a lost request keeps only its own record waiting', async () => {
  await savePatient('Sepsis');
  await saveShift(10, 12);

  await sendBacklog({
    chooseFault: ({ url }) => url === '/duty-entries' && FAULTS.dropRequest,
    waitingCount: 1,
  });

  expect(getSyncStatesByDiagnosis()).toEqual({ Sepsis: 'synced' });
});

test('an edit is sent before a shift that was saved after it', async () => {
  const editedId = randomUUID();
  await saveShift(10, 12, editedId);
  await saveShift(14, 16, editedId);
  await saveShift(10, 12);

  await sendBacklog();

  expect(phone.getRecordedErrors()).toEqual([]);
  expect(phone.listVisibleRecords(RESOURCES.dutyEntries)).toHaveLength(2);
});
