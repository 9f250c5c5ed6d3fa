// Two phones of one trainee create, edit and delete logs through a faulty network.
import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import dayjs from 'dayjs';

import { startSimulatedPhone } from './simulatedPhone';
import { runSql } from '../../dev/lib/database';
import { RESOURCES } from '../../src/constants/resources';
import { FAULTS, startFaultProxy } from '../support/faultProxy';
import { createTestProgram } from '../support/testProgram';

const PROBABILITIES = {
  fault: 0.3,
  refresh: 0.15,
  discard: 0.1,
  appKill: 0.02,
  sessionExpiry: 0.005,
  serverKill: 0.005,
  create: 0.4,
  delete: 0.25,
};
const MAX_WAITING_RECORD_COUNT = 8;
// Both phones pick among a few records, so that their changes often collide.
const CONTESTED_RECORD_COUNT = 6;
const RETRY_INTERVAL_MS = 10;
const FIRST_SHIFT_START = dayjs('2000-01-02T12:00:00Z');
const SHIFT_INTERVAL_HOURS = 12;

// Each save carries its operation's index, so the server's history shows which one it applied.
const RESOURCE_CODECS = {
  [RESOURCES.procedureLogs]: {
    buildPayload: (index, procedureTypeId) => ({
      date: '2025-03-03',
      procedureTypeId,
      role: 'performed',
      ageBand: '18_64',
      notes: String(index),
    }),
    readIndex: (row) => Number(row.notes),
  },
  [RESOURCES.patientLogs]: {
    buildPayload: (index) => ({
      date: '2025-03-03',
      setting: 'icu',
      ageBand: '18_64',
      diagnosis: String(index),
    }),
    readIndex: (row) => Number(row.diagnosis),
  },
  [RESOURCES.dutyEntries]: {
    buildPayload(index) {
      const start = FIRST_SHIFT_START.add(index * SHIFT_INTERVAL_HOURS, 'hour');
      return {
        start: start.toISOString(),
        end: start.add(1, 'hour').toISOString(),
        shiftType: 'regular',
      };
    },
    readIndex: (row) => dayjs(row.start_at).diff(FIRST_SHIFT_START, 'hour') / SHIFT_INTERVAL_HOURS,
  },
};

/** Returns a repeatable replacement for `Math.random`. */
function createSeededRandom(seed) {
  let drawCount = 0;
  return () =>
    createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Has PostgreSQL record every committed change, independently of the sync mechanism. */
async function recordRowHistory({ databaseUrl }) {
  const triggers = Object.keys(RESOURCE_CODECS).map(
    (table) => `CREATE TRIGGER record_history AFTER INSERT OR UPDATE OR DELETE ON ${table}
                FOR EACH ROW EXECUTE FUNCTION record_history();`,
  );
  await runSql(
    databaseUrl,
    `CREATE TABLE row_history (position serial, resource text, old_row jsonb, new_row jsonb);
     CREATE FUNCTION record_history() RETURNS trigger LANGUAGE plpgsql AS $$
     BEGIN
       INSERT INTO row_history VALUES (DEFAULT, TG_TABLE_NAME, to_jsonb(OLD), to_jsonb(NEW));
       RETURN NULL;
     END $$;
     ${triggers.join('\n')}`,
  );
}

async function listAppliedChanges({ databaseUrl }) {
  const rows = await runSql(databaseUrl, 'SELECT * FROM row_history ORDER BY position');
  return rows.map(({ resource, old_row: oldRow, new_row: newRow }) => ({
    id: (oldRow ?? newRow).id,
    oldIndex: oldRow && RESOURCE_CODECS[resource].readIndex(oldRow),
    newIndex: newRow && RESOURCE_CODECS[resource].readIndex(newRow),
  }));
}

async function waitUntilQueueHasAtMost(phone, recordCount) {
  while (phone.countWaitingRecords() > recordCount) {
    phone.getQueue().retryAll();
    await sleep(RETRY_INTERVAL_MS);
  }
}

/**
 * Returns `operations`, what the user did (`parentIndex` is the save that they saw when they did
 * it), `appliedChanges`, what the server committed, and each phone's `failedRecords`.
 */
export async function runSyncSimulation(server, { operationCount, seed }) {
  const getRandom = createSeededRandom(seed);
  const isDrawn = (eventName) => getRandom() < PROBABILITIES[eventName];
  const pickItem = (items) => items[Math.floor(getRandom() * items.length)];

  await recordRowHistory(server);
  const program = await createTestProgram({ server });
  const trainee = await program.addTrainee();
  const procedureType = await program.admin.api.post('/admin/procedure-types', {
    name: 'Central line',
    requiredCount: 5,
  });
  const proxy = await startFaultProxy(server.baseUrl);
  const phones = [
    await startSimulatedPhone(trainee, proxy.baseUrl),
    await startSimulatedPhone(trainee, proxy.baseUrl),
  ];
  const operations = [];
  proxy.chooseFault = () => isDrawn('fault') && pickItem(Object.values(FAULTS));

  async function performOperation(phone, resource) {
    const { buildPayload, readIndex } = RESOURCE_CODECS[resource];
    const record = isDrawn('create')
      ? undefined
      : pickItem(phone.listVisibleRecords(resource).slice(0, CONTESTED_RECORD_COUNT));
    const isDelete = Boolean(record) && isDrawn('delete');
    const index = operations.length;
    const change = {
      resource,
      id: record?.id ?? randomUUID(),
      baseRevision: record?.revision ?? 0,
    };

    const parentIndex = record && readIndex({ ...record, start_at: record.start });
    operations.push({
      index,
      id: change.id,
      phoneIndex: phones.indexOf(phone),
      isDelete,
      parentIndex,
    });
    if (isDelete) await phone.getQueue().deleteRecord({ ...change, preview: record });
    else
      await phone
        .getQueue()
        .saveRecord({ ...change, payload: buildPayload(index, procedureType.id) });
  }

  async function discardFailedRecord(phone) {
    const record = pickItem(phone.listFailedRecords());
    if (!record) return;

    await phone.getQueue().discardFailedRecord(record.id);
    const isDiscardedOperation = ({ id, phoneIndex }) =>
      id === record.id && phones[phoneIndex] === phone;
    operations.findLast(isDiscardedOperation).isDiscarded = true;
  }

  while (operations.length < operationCount) {
    const phone = pickItem(phones);
    const resource = pickItem(Object.keys(RESOURCE_CODECS));
    await performOperation(phone, resource);

    if (isDrawn('refresh')) phone.refreshList(resource);
    if (isDrawn('discard')) await discardFailedRecord(phone);
    if (isDrawn('appKill')) await phone.killAndRelaunch();
    if (isDrawn('sessionExpiry'))
      await runSql(server.databaseUrl, 'UPDATE sessions SET expires_at = now()');
    if (isDrawn('serverKill')) await server.killAndRestartServer();
    await waitUntilQueueHasAtMost(phone, MAX_WAITING_RECORD_COUNT);
  }

  await Promise.all(phones.map((phone) => waitUntilQueueHasAtMost(phone, 0)));
  const failedRecords = phones.map((phone) => phone.listFailedRecords());
  phones.forEach((phone) => phone.stopPhone());
  proxy.stopProxy();

  return { operations, appliedChanges: await listAppliedChanges(server), failedRecords };
}
