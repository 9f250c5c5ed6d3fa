import { useState } from 'react';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatApiDate } from '../../../utils/dates';

/** The YYYY-MM-DD date that a schedule shows. While that is today, it moves on at midnight. */
export function useSelectedDate() {
  const now = useCurrentTime();
  const today = formatApiDate(now);
  const [otherDate, setOtherDate] = useState(null);

  return {
    now,
    today,
    selectedDate: otherDate ?? today,
    selectDate: (date) => setOtherDate(date === today ? null : date),
  };
}
