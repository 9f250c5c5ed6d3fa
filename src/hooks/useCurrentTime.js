import dayjs from 'dayjs';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { formatApiDate } from '../utils/dates';

const UPDATE_INTERVAL_MS = 60_000;

/** Calls `listener` at the start of each minute, and when the app returns to the foreground. */
function subscribeToClock(listener) {
  let timeoutId;

  function scheduleUpdate() {
    timeoutId = setTimeout(handleUpdate, UPDATE_INTERVAL_MS - (Date.now() % UPDATE_INTERVAL_MS));
  }

  function handleUpdate() {
    clearTimeout(timeoutId);
    scheduleUpdate();
    listener();
  }

  scheduleUpdate();
  const subscription = AppState.addEventListener('change', handleUpdate);

  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns the time as a dayjs value, and renders again each minute. */
export function useCurrentTime() {
  const [now, setNow] = useState(() => dayjs());
  useEffect(() => subscribeToClock(() => setNow(dayjs())), []);
  return now;
}

/** Returns today's YYYY-MM-DD date, and renders again only when it changes. */
export function useToday() {
  return useSyncExternalStore(subscribeToClock, formatApiDate);
}
