import { createApiClient } from './services/apiClient';
import { watchConnectivity } from './services/connectivity';
import { createDocumentCache } from './services/documentCache';
import { createDocumentDownloader } from './services/documentDownloader';
import { createHttpClient } from './services/httpClient';
import { createQueryClient } from './services/queryClient';
import { createQueryPersistence } from './services/queryPersistence';
import { createRememberedAccount } from './services/rememberedAccount';
import { createSession } from './services/session';
import { createDocumentStore } from './store/documentStore';
import { createFeedbackStore } from './store/feedbackStore';
import { createNetworkStore } from './store/networkStore';
import { createPreferencesStore } from './store/preferencesStore';
import { createSessionStore } from './store/sessionStore';
import { createSyncQueue } from './sync/syncQueue';
import { createSyncQueueStore } from './sync/syncQueueStore';

/** Builds the stores, services and queue of one running app from its adapters. */
export function createServices(adapters) {
  const { apiBaseUrl, keyValueStore, fileStore, networkMonitor, crashReporter } = adapters;

  const sessionStore = createSessionStore();
  const networkStore = createNetworkStore();
  const syncQueueStore = createSyncQueueStore();
  const documentStore = createDocumentStore();

  const httpClient = createHttpClient({ apiBaseUrl, networkStore });
  const session = createSession({
    httpClient,
    sessionStore,
    rememberedAccount: createRememberedAccount(adapters),
    userData: { open: openUserData, close: closeUserData, erase: eraseUserData },
  });
  const apiClient = createApiClient({ apiBaseUrl, networkStore, session });
  const queryClient = createQueryClient(apiClient);
  const queryPersistence = createQueryPersistence({ queryClient, keyValueStore, crashReporter });
  const syncQueue = createSyncQueue({
    keyValueStore,
    syncQueueStore,
    apiClient,
    queryClient,
    queryPersistence,
    crashReporter,
  });
  const downloader = createDocumentDownloader({ apiBaseUrl, fileStore, networkStore, session });
  const documentCache = createDocumentCache({ adapters, documentStore, downloader });

  async function openUserData(userId) {
    await queryPersistence.openCache(userId);
    await syncQueue.openQueue(userId);
    await documentCache.openCache(userId);
  }

  function closeUserData() {
    syncQueue.closeQueue();
    queryPersistence.closeCache();
    documentCache.closeCache();
  }

  async function eraseUserData() {
    await Promise.all([queryPersistence.eraseCache(), documentCache.eraseCache()]);
  }

  /** Restores the session, and returns the function that stops all background work. */
  function startServices() {
    const stopWatching = watchConnectivity({
      networkMonitor,
      networkStore,
      onSyncOpportunity: syncQueue.retryAll,
    });
    session.restoreSession();

    return () => {
      stopWatching();
      closeUserData();
    };
  }

  return {
    adapters,
    sessionStore,
    networkStore,
    syncQueueStore,
    documentStore,
    preferencesStore: createPreferencesStore(keyValueStore),
    feedbackStore: createFeedbackStore(),
    session,
    httpClient,
    apiClient,
    queryClient,
    syncQueue,
    documentCache,
    startServices,
  };
}
