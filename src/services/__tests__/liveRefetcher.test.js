import { QueryObserver } from '@tanstack/react-query';

import { RESOURCES } from '../../constants/resources';
import { createSyncQueueStore } from '../../sync/syncQueueStore';
import { createLiveRefetcher } from '../liveRefetcher';
import { createQueryClient } from '../queryClient';
import { defineQuery } from '../queryDefinitions';

const RESPONSE_TIME_MS = 500;
const EVENT_DELAY_MS = 50;
const SETTLE_TIME_MS = 2_000;

let apiClient, syncQueueStore, refetcher;

// One query is on screen, and its first request is under way.
beforeEach(() => {
  jest.useFakeTimers();
  const respond = () => new Promise((resolve) => setTimeout(resolve, RESPONSE_TIME_MS, {}));
  apiClient = { get: jest.fn(respond) };
  syncQueueStore = createSyncQueueStore();

  const queryClient = createQueryClient(apiClient);
  const query = defineQuery({ path: '/home', resources: [RESOURCES.procedureLogs] });
  new QueryObserver(queryClient, query).subscribe(() => {});
  refetcher = createLiveRefetcher({ queryClient, syncQueueStore });
});

afterEach(() => jest.useRealTimers());

async function countRefetches() {
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
  return apiClient.get.mock.calls.length - 1;
}

test('refetches for a change that arrives during the first request', async () => {
  refetcher.reportChanges([RESOURCES.procedureLogs]);

  expect(await countRefetches()).toBe(1);
});

test('ignores a change to another resource', async () => {
  refetcher.reportChanges([RESOURCES.messages]);

  expect(await countRefetches()).toBe(0);
});

test('refetches what is on screen after a gap', async () => {
  refetcher.reportGap();

  expect(await countRefetches()).toBe(1);
});

test('refetches once for 200 queued writes', async () => {
  syncQueueStore.setState({ isSending: true });
  for (let index = 0; index < 200; index += 1) {
    refetcher.reportChanges([RESOURCES.procedureLogs]);
    await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);
  }

  syncQueueStore.setState({ isSending: false });

  expect(await countRefetches()).toBe(1);
});

test('refetches for the queue’s writes without a change event', async () => {
  syncQueueStore.setState({ isSending: true });

  syncQueueStore.setState({ isSending: false, sentResources: [RESOURCES.procedureLogs] });

  expect(await countRefetches()).toBe(1);
});

test('refetches once for a write whose change event follows its response', async () => {
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);
  syncQueueStore.setState({ isSending: true });
  syncQueueStore.setState({ isSending: false, sentResources: [RESOURCES.procedureLogs] });

  await jest.advanceTimersByTimeAsync(EVENT_DELAY_MS);
  refetcher.reportChanges([RESOURCES.procedureLogs]);

  expect(await countRefetches()).toBe(1);
});

test('refetches nothing after it is stopped', async () => {
  refetcher.reportGap();

  refetcher.stopRefetcher();

  expect(await countRefetches()).toBe(0);
});
