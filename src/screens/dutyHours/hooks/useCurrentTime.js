import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 60_000;

/** A tab stays mounted for days, so what depends on the time must render again as it passes. */
export function useCurrentTime() {
  const [now, setNow] = useState(() => dayjs());

  useEffect(() => {
    const updateTime = () => setNow(dayjs());
    const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return now;
}
