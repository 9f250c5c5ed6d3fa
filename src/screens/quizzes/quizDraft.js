import { STORAGE_AREAS, getUserStorageKey } from '../../utils/storageKeys';

async function loadAnswers({ keyValueStore, crashReporter }, storageKey) {
  try {
    return JSON.parse(await keyValueStore.getItem(storageKey)) ?? {};
  } catch (error) {
    crashReporter.recordError(error);
    return {};
  }
}

export function getDraftStorageKey(userId, attemptId) {
  return getUserStorageKey(STORAGE_AREAS.draft, userId, `quiz:${attemptId}`);
}

/** Resolves with the stored answers, which the query cache then holds under `[storageKey]`. */
export function ensureDraftLoaded({ adapters, queryClient }, storageKey) {
  return queryClient.ensureQueryData({
    queryKey: [storageKey],
    queryFn: () => loadAnswers(adapters, storageKey),
    gcTime: Infinity,
  });
}
