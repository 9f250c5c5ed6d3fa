import { waitFor } from '@testing-library/react-native';

import { createServices } from '../../src/createServices';
import { getSyncedListQuery } from '../../src/services/syncApi';
import { mergeList } from '../../src/sync/mergeRecords';
import { getFailure } from '../../src/sync/queueRules';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';
import { createTestDevice } from '../support/testDevice';

/** Runs the app's real session, cache and queue without its screens. */
export async function startSimulatedPhone(account, apiBaseUrl) {
  let device = createTestDevice(account, { apiBaseUrl });
  let services;
  let stopServices;

  async function launchServices() {
    services = createServices(device);
    stopServices = services.startServices();
    await waitFor(() => expect(services.sessionStore.getState().user).not.toBeNull(), {
      interval: 1,
    });
  }

  const listQueuedRecords = () => Object.values(services.syncQueueStore.getState().records);

  await launchServices();
  return {
    getQueue: () => services.syncQueue,
    listFailedRecords: () => listQueuedRecords().filter(getFailure),
    countWaitingRecords: () => listQueuedRecords().filter((record) => !getFailure(record)).length,
    getRecordedErrors: () => device.crashReporter.recordError.mock.calls.flat(),

    /** Returns what the resource's list screen would show. */
    listVisibleRecords(resource) {
      const query = getSyncedListQuery(resource);
      const data = services.queryClient.getQueryData(query.queryKey);
      const queuedRecords = listQueuedRecords().filter((record) => record.resource === resource);
      return mergeList(data ? query.select(data) : [], queuedRecords);
    },

    refreshList: (resource) =>
      services.queryClient.prefetchInfiniteQuery({ ...getSyncedListQuery(resource), staleTime: 0 }),

    /** The new launch gets a copy of the storage, so nothing that the old one still does counts. */
    async killAndRelaunch() {
      device = {
        ...device,
        keyValueStore: createMemoryKeyValueStore(new Map(device.keyValueStore.entries)),
      };
      stopServices();
      await launchServices();
    },

    stopPhone: () => stopServices(),
  };
}
