import { runSyncSimulation } from './syncSimulation';
import { startTemporaryServer } from '../../dev/lib/temporaryServer';
import { getFailure } from '../../src/sync/queueRules';
import { getTestServer } from '../support/testProgram';

const OPERATION_COUNT = Number(process.env.SYNC_OPERATION_COUNT ?? 400);
const SEED = process.env.SYNC_SEED ?? 'precepta';
const TIMEOUT_MS_PER_OPERATION = 500;

let server;
let operations;
let appliedChanges;
let failedRecords;

beforeAll(async () => {
  server = await startTemporaryServer({ executablePath: getTestServer().executablePath });
  ({ operations, appliedChanges, failedRecords } = await runSyncSimulation(server, {
    operationCount: OPERATION_COUNT,
    seed: SEED,
  }));
}, OPERATION_COUNT * TIMEOUT_MS_PER_OPERATION);

afterAll(() => server.removeServer());

/** Tells whether the user had seen the save `ancestorIndex`, or an edit of it, when they acted. */
function isBasedOn({ parentIndex }, ancestorIndex) {
  return (
    parentIndex !== undefined &&
    (parentIndex === ancestorIndex || isBasedOn(operations[parentIndex], ancestorIndex))
  );
}

test('no save is applied twice', () => {
  const appliedIndexes = appliedChanges
    .map((change) => change.newIndex)
    .filter((index) => index !== null);

  expect(new Set(appliedIndexes).size).toBe(appliedIndexes.length);
});

test('each phone’s last change to a record is applied, visibly failed, or discarded by the user', () => {
  const lastOperations = new Map(
    operations.map((operation) => [`${operation.phoneIndex}:${operation.id}`, operation]),
  );
  const isApplied = ({ id, index, isDelete }) =>
    appliedChanges.some(
      (change) => change.id === id && change.newIndex === (isDelete ? null : index),
    );
  const hasFailed = ({ id, phoneIndex }) =>
    failedRecords[phoneIndex].some((record) => record.id === id);

  const lostOperations = [...lastOperations.values()].filter(
    (operation) => !isApplied(operation) && !hasFailed(operation) && !operation.isDiscarded,
  );

  expect(lostOperations).toEqual([]);
});

test('no change replaces a version that its author had not seen', () => {
  const listAuthors = ({ id, newIndex }) =>
    newIndex === null
      ? operations.filter((operation) => operation.id === id && operation.isDelete)
      : [operations[newIndex]];

  const blindOverwrites = appliedChanges.filter(
    (change) =>
      change.oldIndex !== null &&
      !listAuthors(change).some((operation) => isBasedOn(operation, change.oldIndex)),
  );

  expect(blindOverwrites).toEqual([]);
});

test('a network fault never makes an item fail', () => {
  const failureCodes = failedRecords.flat().map((record) => getFailure(record).code);

  expect(failureCodes.filter((code) => code !== 'revision_conflict')).toEqual([]);
});

test('the phones’ changes collide, so the run covers conflicts', () => {
  expect(operations.some((operation) => operation.isDiscarded)).toBe(true);
});
