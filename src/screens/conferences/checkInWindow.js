// These functions take a conference or its schedule entry. They decide only what the app offers:
// the server's clock decides whether a check-in counts.

export function isCheckInOpen({ checkInWindow, isCancelled }, now) {
  if (!checkInWindow || isCancelled) return false;
  return !now.isBefore(checkInWindow.opensAt) && !now.isAfter(checkInWindow.closesAt);
}

/** Of the entries that the user can still check in to, returns the one whose start is nearest. */
export function findOpenCheckIn(entries, now) {
  const getDistance = (entry) => Math.abs(now.diff(entry.start));
  return entries
    .filter((entry) => isCheckInOpen(entry, now) && !entry.attendedAt)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
