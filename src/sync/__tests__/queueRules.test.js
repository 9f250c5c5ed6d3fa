import { RESOURCES } from '../../constants/resources';
import { getBackoffMs } from '../../utils/backoff';
import { mergeList } from '../mergeRecords';
import { appendWrite, hasDependentWrite, listSendableRecords, refuseWrite } from '../queueRules';

const FAILURE = { code: 'record_locked', message: 'Locked' };

const buildWrites = (...sequences) => sequences.map((sequence) => ({ sequence }));
const listIds = (records) => records.map((record) => record.id);

function buildRecord(id, write, resource = RESOURCES.procedureLogs) {
  return { id, resource, baseRevision: 1, writes: [write] };
}

describe('appendWrite', () => {
  test('keeps a record’s first write, which may have reached the server', () => {
    expect(appendWrite(buildWrites(1), { sequence: 2 })).toEqual(buildWrites(1, 2));
  });

  test('replaces a later write that is the newest in the queue', () => {
    expect(appendWrite(buildWrites(1, 2), { sequence: 3 })).toEqual(buildWrites(1, 3));
  });

  test('keeps a write that another record’s write follows', () => {
    expect(appendWrite(buildWrites(1, 2), { sequence: 4 })).toEqual(buildWrites(1, 2, 4));
  });

  test('replaces a failed write', () => {
    expect(appendWrite([{ sequence: 1, failure: FAILURE }], { sequence: 5 })).toEqual(
      buildWrites(5),
    );
  });
});

describe('hasDependentWrite', () => {
  const overlappingEntry = buildRecord(
    'overlapping',
    { sequence: 1, failure: { code: 'overlapping_entry' } },
    RESOURCES.dutyEntries,
  );

  test('is true for a sent record that has a later write', () => {
    const record = { ...buildRecord('sent'), writes: buildWrites(1, 2) };

    expect(hasDependentWrite([record], ['sent'])).toBe(true);
  });

  test('is true for a sent duty entry while another is refused as an overlap', () => {
    const record = buildRecord('sent', { sequence: 2 }, RESOURCES.dutyEntries);

    expect(hasDependentWrite([overlappingEntry, record], ['sent'])).toBe(true);
  });

  test('is false for a sent log while a duty entry is refused as an overlap', () => {
    const record = buildRecord('sent', { sequence: 2 });

    expect(hasDependentWrite([overlappingEntry, record], ['sent'])).toBe(false);
  });
});

describe('listSendableRecords', () => {
  test('orders records as they were saved', () => {
    const records = [
      buildRecord('later', { sequence: 2 }),
      buildRecord('earlier', { sequence: 1 }),
    ];

    expect(listIds(listSendableRecords(records))).toEqual(['earlier', 'later']);
  });

  test('holds later duty entries, and nothing else, behind a waiting duty entry', () => {
    const records = [
      buildRecord('monday', { sequence: 1 }, RESOURCES.dutyEntries),
      buildRecord('tuesday', { sequence: 2 }, RESOURCES.dutyEntries),
      buildRecord('procedure', { sequence: 3 }),
    ];

    expect(listIds(listSendableRecords(records))).toEqual(['monday', 'procedure']);
  });

  test('holds nothing behind a failed duty entry', () => {
    const records = [
      buildRecord('monday', { sequence: 1, failure: FAILURE }, RESOURCES.dutyEntries),
      buildRecord('tuesday', { sequence: 2 }, RESOURCES.dutyEntries),
    ];

    expect(listIds(listSendableRecords(records))).toEqual(['tuesday']);
  });
});

test('a refused write that has a successor is dropped', () => {
  expect(refuseWrite({ writes: buildWrites(1, 2) }, FAILURE).writes).toEqual(buildWrites(2));
});

test('the backoff stays between 15 and 30 seconds however often a write fails', () => {
  const delayMs = getBackoffMs(5_000);

  expect(delayMs).toBeGreaterThanOrEqual(15_000);
  expect(delayMs).toBeLessThanOrEqual(30_000);
});

describe('mergeList', () => {
  const serverRecords = [{ id: 'log', notes: 'Old', revision: 1 }];

  test('shows a queued edit over the server’s record', () => {
    const queuedRecords = [buildRecord('log', { payload: { notes: 'New' } })];

    expect(mergeList(serverRecords, queuedRecords)).toMatchObject([
      { notes: 'New', syncState: 'local' },
    ]);
  });

  test('hides a record whose deletion is waiting', () => {
    expect(mergeList(serverRecords, [buildRecord('log', { isDelete: true })])).toEqual([]);
  });

  test('shows a record whose deletion failed', () => {
    const queuedRecords = [buildRecord('log', { isDelete: true, failure: FAILURE })];

    expect(mergeList(serverRecords, queuedRecords)).toMatchObject([
      { notes: 'Old', syncState: 'failed' },
    ]);
  });
});
