import { useInfiniteQuery } from '@tanstack/react-query';

import { AttemptBadge } from './AttemptBadge';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { LinkRow } from '../../../components/LinkRow';
import { ListRow } from '../../../components/ListRow';
import { QueryList } from '../../../components/QueryList';
import { RESOURCES } from '../../../constants/resources';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useServices } from '../../../hooks/useServices';
import { commonStrings } from '../../../i18n/common';
import { quizStrings } from '../../../i18n/quizzes';
import { invalidateResources } from '../../../services/queryClient';
import { deleteQuizAttempt, getProgramQuizAttemptsQuery } from '../../../services/quizzesApi';
import { formatDueDate, isPast } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { describeAttempt } from '../attempts';

/** The people who have submitted a quiz, or those who still have to. */
export function AttemptList({ templateId, isSubmitted, header, emptyText }) {
  const { queryClient } = useServices();
  const query = useInfiniteQuery(getProgramQuizAttemptsQuery({ templateId, isSubmitted }));
  // A pull also refreshes the totals in `header`.
  const refreshControl = useRefreshControl(() =>
    invalidateResources(queryClient, [RESOURCES.quizzes]),
  );

  return (
    <QueryList
      query={query}
      header={header}
      refreshControl={refreshControl}
      renderItem={(attempt) =>
        attempt.submittedAt ? <SubmittedRow attempt={attempt} /> : <WaitingRow attempt={attempt} />
      }
      empty={{ icon: 'people-outline', tone: 'info', ...emptyText }}
    />
  );
}

function SubmittedRow({ attempt }) {
  return (
    <LinkRow
      leading={<Avatar name={attempt.userName} />}
      title={attempt.userName}
      subtitle={describeAttempt(attempt)}
      trailing={<AttemptBadge attempt={attempt} />}
      routeName={ROUTE_NAMES.quiz}
      params={{ id: attempt.id }}
    />
  );
}

function WaitingRow({ attempt: { id, userName, dueAt } }) {
  const { requestConfirmation } = useFeedback();
  const deleteMutation = useServerMutation({
    sendRequest: deleteQuizAttempt,
    resources: [RESOURCES.quizzes],
    successMessage: quizStrings.withdrawn,
  });

  async function confirmWithdrawal() {
    const isConfirmed = await requestConfirmation({
      title: quizStrings.withdrawTitle,
      message: quizStrings.formatWithdrawMessage(userName),
      confirmLabel: quizStrings.withdraw,
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return (
    <ListRow
      leading={<Avatar name={userName} />}
      title={userName}
      subtitle={joinDetails(
        isPast(dueAt) ? commonStrings.overdue : quizStrings.notSubmitted,
        formatDueDate(dueAt),
      )}
      trailing={
        <IconButton
          isPlain
          icon="trash-outline"
          color="textSecondary"
          label={quizStrings.formatWithdrawLabel(userName)}
          disabled={deleteMutation.isPending}
          onPress={confirmWithdrawal}
        />
      }
    />
  );
}
