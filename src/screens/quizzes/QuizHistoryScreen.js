import { useInfiniteQuery } from '@tanstack/react-query';

import { describeAttempt } from './attempts';
import { AttemptBadge } from './components/AttemptBadge';
import { LinkRow } from '../../components/LinkRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { assignmentStrings } from '../../i18n/assignments';
import { quizStrings } from '../../i18n/quizzes';
import { getOwnQuizAttemptsQuery } from '../../services/quizzesApi';
import { isPast } from '../../utils/dates';

/** The API lists the latest due date first; among quizzes still to take, the earliest is urgent. */
function sortByUrgency(attempts) {
  const unsubmitted = attempts.filter((attempt) => !attempt.submittedAt);
  return [...unsubmitted.reverse(), ...attempts.filter((attempt) => attempt.submittedAt)];
}

export function QuizHistoryScreen() {
  const query = useInfiniteQuery(getOwnQuizAttemptsQuery());

  return (
    <Screen title={quizStrings.historyTitle}>
      <QueryList
        query={query}
        items={query.data && sortByUrgency(query.data)}
        hasMinorSections
        getSectionTitle={(attempt) =>
          attempt.submittedAt ? assignmentStrings.finished : quizStrings.toTake
        }
        renderItem={(attempt) => (
          <LinkRow
            icon="help-circle-outline"
            tone="info"
            title={attempt.title}
            subtitle={describeAttempt(attempt)}
            trailing={
              (attempt.submittedAt || isPast(attempt.dueAt)) && <AttemptBadge attempt={attempt} />
            }
            routeName={ROUTE_NAMES.quiz}
            params={{ id: attempt.id }}
          />
        )}
        empty={{
          icon: 'help-circle-outline',
          tone: 'info',
          title: quizStrings.historyEmptyTitle,
          message: quizStrings.historyEmptyMessage,
        }}
      />
    </Screen>
  );
}
