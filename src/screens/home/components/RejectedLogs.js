import { useInfiniteQuery } from '@tanstack/react-query';

import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { PATIENT_LOG, PROCEDURE_LOG } from '../../../constants/logTypes';
import { RESOURCES } from '../../../constants/resources';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { VERIFICATION_STATUSES } from '../../../constants/verification';
import { useQueuedRecords } from '../../../hooks/useSyncedRecords';
import { homeStrings } from '../../../i18n/home';
import { getSyncedListQuery } from '../../../services/syncApi';
import { countDaysFromToday } from '../../../utils/dates';
import { formatShiftTitle } from '../../../utils/dutyHours';
import { getLogTitle } from '../../../utils/logs';

const MAX_ROW_COUNT = 3;
const MAX_REJECTION_AGE_DAYS = 14;
const DUTY_ENTRY = { resource: RESOURCES.dutyEntries, routeName: ROUTE_NAMES.dutyEntry };

function isRecentlyRejected({ status, reviewedAt }) {
  return (
    status === VERIFICATION_STATUSES.rejected &&
    countDaysFromToday(reviewedAt) >= -MAX_REJECTION_AGE_DAYS
  );
}

/** Returns the recent rejections among the newest logs, except those with a queued correction. */
function useRejections({ resource, routeName }, formatTitle) {
  const logs = useInfiniteQuery(getSyncedListQuery(resource)).data ?? [];
  const queuedIds = useQueuedRecords(resource).map((record) => record.id);

  return logs
    .filter((log) => isRecentlyRejected(log) && !queuedIds.includes(log.id))
    .map((log) => ({ log, routeName, title: formatTitle(log) }));
}

/** Links to the user's rejected logs and hours, which count for nothing until they are corrected. */
export function RejectedLogs() {
  const rejections = [
    ...useRejections(DUTY_ENTRY, formatShiftTitle),
    ...useRejections(PROCEDURE_LOG, getLogTitle),
    ...useRejections(PATIENT_LOG, getLogTitle),
  ];
  if (rejections.length === 0) return null;

  return (
    <RowGroup>
      {rejections.slice(0, MAX_ROW_COUNT).map(({ log, routeName, title }) => (
        <LinkRow
          key={log.id}
          icon="arrow-undo-outline"
          tone="danger"
          title={homeStrings.formatRejected(title)}
          subtitle={log.rejectionReason}
          routeName={routeName}
          params={{ id: log.id }}
        />
      ))}
    </RowGroup>
  );
}
