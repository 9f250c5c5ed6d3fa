const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

/** @param {number} failureCount Consecutive failed attempts, from 1. */
export function getBackoffMs(failureCount) {
  const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}
