import { useInfiniteQuery } from '@tanstack/react-query';

import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { feedbackStrings } from '../../../i18n/feedback';
import { getFeedbackRequestsQuery } from '../../../services/feedbackApi';

export function RequestFeedbackLinks() {
  const requests = useInfiniteQuery(getFeedbackRequestsQuery()).data ?? [];
  const waitingCount = requests.filter((request) => request.status === 'waiting').length;

  return (
    <RowGroup>
      <LinkRow
        icon="chatbox-ellipses-outline"
        tone="accent"
        title={feedbackStrings.requestTitle}
        subtitle={feedbackStrings.requestHint}
        routeName={ROUTE_NAMES.requestFeedback}
      />
      {requests.length > 0 && (
        <LinkRow
          icon="paper-plane-outline"
          tone="info"
          title={feedbackStrings.requestsTitle}
          subtitle={
            waitingCount > 0
              ? feedbackStrings.formatWaitingCount(waitingCount)
              : feedbackStrings.noneWaiting
          }
          routeName={ROUTE_NAMES.feedbackRequests}
        />
      )}
    </RowGroup>
  );
}
