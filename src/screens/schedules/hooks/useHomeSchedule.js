import { useQuery } from '@tanstack/react-query';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { getScheduleQuery } from '../../../services/schedulesApi';

/**
 * Returns the current time and the entries around it. They come from the cached schedule, which
 * is still right on a later day without a connection; `home` stands in until that has loaded.
 */
export function useHomeSchedule(home) {
  const now = useCurrentTime();
  const { data: entries = home.todaySchedule } = useQuery(getScheduleQuery(now));
  return { entries, now };
}
