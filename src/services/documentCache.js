import { randomUUID } from 'expo-crypto';

import { MAX_PREFETCH_BYTES, listEvictedFiles, takeWithinLimit } from './documentEviction';
import { createSessionEndedError } from './errors';
import { createMutex } from '../utils/createMutex';
import {
  STORAGE_AREAS,
  getAreaPrefix,
  getUserStorageKey,
  listStorageKeys,
} from '../utils/storageKeys';

/** @typedef {import('./apiTypes').Document} Document */

const MAX_OPENED_ID_COUNT = 500;

function createUserCache(userId) {
  return {
    userId,
    filePrefix: `v1_${userId}_`,
    storageKey: getUserStorageKey(STORAGE_AREAS.documents, userId, 'openedIds'),
    abortController: new AbortController(),
    downloadsById: new Map(),
    openedIds: [],
    pinnedIdsByGroup: {},
  };
}

/**
 * Keeps a bounded set of the signed-in user's documents on the phone. A file gets its final name
 * only when it is whole, so the directory listing is the cache's index.
 *
 * @param {object} dependencies
 * @param {{ filePicker: object, fileStore: object, keyValueStore: object, shareSheet: object, crashReporter: object }} dependencies.adapters
 * @param {import('zustand').StoreApi<object>} dependencies.documentStore
 * @param {ReturnType<import('./documentDownloader').createDocumentDownloader>} dependencies.downloader
 */
export function createDocumentCache({ adapters, documentStore, downloader }) {
  const { filePicker, fileStore, keyValueStore, shareSheet, crashReporter } = adapters;
  const runExclusively = createMutex();
  // Replaced with the session, so a late download can tell that its user has left.
  let activeCache = null;

  // The files are copies of server data, so a failure here must not block signing in or out.
  function runMaintenance(task) {
    return runExclusively(task).catch((error) => crashReporter.recordError(error));
  }

  async function removeAllData(keptCache) {
    for (const { name } of await fileStore.listFiles()) {
      if (!keptCache || !name.startsWith(keptCache.filePrefix)) await fileStore.removeFile(name);
    }
    shareSheet.removeSharedFiles();
    filePicker.removePickedFiles();

    const keys = await listStorageKeys(keyValueStore, getAreaPrefix(STORAGE_AREAS.documents));
    await keyValueStore.multiRemove(keys.filter((key) => key !== keptCache?.storageKey));
  }

  /** Reads the directory anew, because the system may purge it, and evicts what does not fit. */
  async function reconcileFiles(cache) {
    const files = (await fileStore.listFiles())
      .filter((file) => file.name.startsWith(cache.filePrefix))
      .map((file) => ({ ...file, id: file.name.slice(cache.filePrefix.length) }));

    const pinnedIds = Object.values(cache.pinnedIdsByGroup).flat();
    const evictedFiles = listEvictedFiles(files, { openedIds: cache.openedIds, pinnedIds });
    for (const file of evictedFiles) await fileStore.removeFile(file.name);

    const cachedIds = files.filter((file) => !evictedFiles.includes(file)).map((file) => file.id);
    if (cache === activeCache) documentStore.setState({ cachedIds });
  }

  function setProgress(id, fraction) {
    documentStore.setState((state) => ({
      progressById: { ...state.progressById, [id]: fraction },
    }));
  }

  async function storeDocument(cache, document) {
    const temporaryName = `${randomUUID()}.partial`;
    setProgress(document.id, 0);

    try {
      await downloader.downloadDocument({
        document,
        userId: cache.userId,
        fileName: temporaryName,
        signal: cache.abortController.signal,
        onProgress: (fraction) => setProgress(document.id, fraction),
      });
      await runExclusively(async () => {
        if (cache !== activeCache) throw createSessionEndedError();
        await fileStore.renameFile(temporaryName, cache.filePrefix + document.id);
        await reconcileFiles(cache);
      });
    } finally {
      cache.downloadsById.delete(document.id);
      await fileStore.removeFile(temporaryName);
    }
  }

  /** Concurrent callers share one download. */
  async function ensureCached(cache, document) {
    if (cache !== activeCache) throw createSessionEndedError();
    if (documentStore.getState().cachedIds.includes(document.id)) return;

    if (!cache.downloadsById.has(document.id))
      cache.downloadsById.set(document.id, storeDocument(cache, document));
    await cache.downloadsById.get(document.id);
  }

  async function recordOpening(cache, id) {
    const otherIds = cache.openedIds.filter((openedId) => openedId !== id);
    cache.openedIds = [...otherIds, id].slice(-MAX_OPENED_ID_COUNT);
    await reconcileFiles(cache);

    if (cache === activeCache)
      await keyValueStore.setItem(cache.storageKey, JSON.stringify(cache.openedIds));
  }

  function closeCache() {
    activeCache?.abortController.abort();
    activeCache = null;
    documentStore.setState(documentStore.getInitialState());
  }

  return {
    /** Finds the user's files, and removes partial downloads and the files of other users. */
    openCache(userId) {
      closeCache();
      const cache = createUserCache(userId);
      activeCache = cache;

      return runMaintenance(async () => {
        await removeAllData(cache);
        cache.openedIds = JSON.parse(await keyValueStore.getItem(cache.storageKey)) ?? [];
        await reconcileFiles(cache);
      });
    },

    closeCache,

    eraseCache: () => runMaintenance(() => removeAllData(null)),

    /**
     * Downloads `document` unless it is on the phone, and marks it as the latest one used.
     *
     * @param {Document} document
     * @returns {Promise<string>} Its file name in `fileStore`.
     */
    async openDocument(document) {
      const cache = activeCache;
      await runMaintenance(() => recordOpening(cache, document.id));
      await ensureCached(cache, document);
      return cache.filePrefix + document.id;
    },

    /**
     * Downloads the first `documents` that fit the prefetch limit, one at a time. They are evicted
     * last, until the next call for the same `group`.
     *
     * @param {{ userId: string, group: string, documents: Document[] }} request
     */
    async prefetchDocuments({ userId, group, documents }) {
      const cache = activeCache;
      if (cache?.userId !== userId) return;

      const pinnedDocuments = takeWithinLimit(documents, MAX_PREFETCH_BYTES);
      cache.pinnedIdsByGroup[group] = pinnedDocuments.map((document) => document.id);
      // The next prefetch retries a failed download, and opening the document reports the error.
      for (const document of pinnedDocuments) await ensureCached(cache, document).catch(() => {});
    },

    /** @param {string} id */
    removeDocument(id) {
      const cache = activeCache;
      return runMaintenance(async () => {
        await fileStore.removeFile(cache.filePrefix + id);
        await reconcileFiles(cache);
      });
    },
  };
}
