import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time as a dayjs value, updated each minute and when the app returns to the foreground. */
export function useCurrentTime() {
  const [now, setNow] = useState(() => dayjs());

  useEffect(() => {
    const updateTime = () => setNow(dayjs());
    const timeoutId = setTimeout(
      updateTime,
      UPDATE_INTERVAL_MS - (now.valueOf() % UPDATE_INTERVAL_MS),
    );
    const subscription = AppState.addEventListener('change', updateTime);

    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [now]);

  return now;
}
