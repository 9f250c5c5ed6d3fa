import { Avatar } from '../../../components/Avatar';
import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { SyncBadge } from '../../../components/SyncBadge';
import { RESOURCES } from '../../../constants/resources';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useQueuedRecords } from '../../../hooks/useSyncedRecords';
import { feedbackStrings } from '../../../i18n/feedback';
import { mergeList } from '../../../sync/mergeRecords';
import { joinDetails } from '../../../utils/text';

/** The evaluations that exist only in the queue, and so are in no task list yet. */
export function UnsentFeedback() {
  const queuedRecords = useQueuedRecords(RESOURCES.evaluations);
  const evaluations = mergeList([], queuedRecords).filter((evaluation) => evaluation.startFields);
  if (evaluations.length === 0) return null;

  return (
    <RowGroup>
      {evaluations.map(({ id, title, subjectName, status, syncState }) => (
        <LinkRow
          key={id}
          leading={<Avatar name={subjectName} />}
          title={subjectName}
          subtitle={joinDetails(title, feedbackStrings.unsentStatuses[status])}
          trailing={<SyncBadge syncState={syncState} />}
          routeName={ROUTE_NAMES.evaluation}
          params={{ id }}
        />
      ))}
    </RowGroup>
  );
}
