import { useInfiniteQuery } from '@tanstack/react-query';

import { PendingLogReview } from './components/PendingLogReview';
import { useSelection } from '../../hooks/useSelection';
import { logReviewStrings } from '../../i18n/logs';
import { getProgramPendingLogsQuery } from '../../services/logsApi';

export function PendingLogsScreen() {
  const query = useInfiniteQuery(getProgramPendingLogsQuery());
  const selection = useSelection(query.data);

  return (
    <PendingLogReview
      title={logReviewStrings.pendingTitle}
      query={query}
      selection={selection}
      showsSupervisor
    />
  );
}
