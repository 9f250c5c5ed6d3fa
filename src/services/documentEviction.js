import { BYTES_PER_MIB } from '../constants/documentTypes';

export const MAX_CACHE_BYTES = 250 * BYTES_PER_MIB;
export const MAX_PREFETCH_BYTES = 75 * BYTES_PER_MIB;

/**
 * @template {{ byteCount: number }} File
 * @param {File[]} files
 * @param {number} maxBytes
 * @returns {File[]} The longest prefix of `files` that fits in `maxBytes`.
 */
export function takeWithinLimit(files, maxBytes) {
  let totalBytes = 0;
  return files.filter((file) => {
    totalBytes += file.byteCount;
    return totalBytes <= maxBytes;
  });
}

/**
 * Returns the files that do not fit in the cache: first those that were never opened, then the
 * least recently opened, and pinned ones last.
 *
 * @template {{ id: string, byteCount: number }} File
 * @param {File[]} files
 * @param {{ openedIds: string[], pinnedIds: string[] }} usage `openedIds` ends with the latest.
 * @returns {File[]}
 */
export function listEvictedFiles(files, { openedIds, pinnedIds }) {
  const priorities = new Map([...openedIds, ...pinnedIds].map((id, index) => [id, index]));
  const getPriority = (file) => priorities.get(file.id) ?? -1;

  const sortedFiles = [...files].sort((first, second) => getPriority(second) - getPriority(first));
  return sortedFiles.slice(takeWithinLimit(sortedFiles, MAX_CACHE_BYTES).length);
}
