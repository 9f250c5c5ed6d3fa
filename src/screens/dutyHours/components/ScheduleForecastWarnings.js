import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { ForecastNotice } from './ForecastNotice';
import { Banner } from '../../../components/Banner';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { commonStrings } from '../../../i18n/common';
import { forecastStrings } from '../../../i18n/dutyHours';
import { getForecastPreviewQuery } from '../../../services/dutyHoursApi';

/**
 * Warns of the violations that a schedule entry would cause while it is being entered. `start` and
 * `end` are instants; `excludedEntryId` is the entry that is being edited. It blocks nothing.
 */
export function ScheduleForecastWarnings({ userIds, kind, start, end, excludedEntryId }) {
  const { apiClient } = useServices();
  const isCompleteShift =
    userIds.length > 0 && kind in forecastStrings.kinds && dayjs(end).isAfter(start);
  const query = useQuery({
    ...getForecastPreviewQuery(apiClient, { userIds, kind, start, end, excludedEntryId }),
    enabled: isCompleteShift,
  });
  useAnnouncement(query.data?.length > 0 && forecastStrings.formatTitle(query.data.length));

  if (!query.isError) return <ForecastNotice warnings={query.data} />;
  return (
    <Banner
      tone="neutral"
      icon="trending-up"
      message={forecastStrings.unavailable}
      detail={commonStrings.retry}
      onPress={() => query.refetch()}
    />
  );
}
