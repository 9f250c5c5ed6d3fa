import { useInfiniteQuery } from '@tanstack/react-query';

import { EvaluationRow } from '../../components/EvaluationRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { evaluationStrings, reviewStrings } from '../../i18n/evaluations';
import { getProgramEvaluationsQuery } from '../../services/evaluationsApi';
import { formatShortName } from '../../utils/people';

/** The completed evaluations about one member of the program. */
export function PersonEvaluationsScreen({ route }) {
  const { userId, userName } = route.params;
  const query = useInfiniteQuery(
    getProgramEvaluationsQuery({ queue: 'completed', subjectId: userId }),
  );

  return (
    <Screen eyebrow={userName} title={evaluationStrings.historyTitle}>
      <QueryList
        query={query}
        renderItem={(evaluation) => (
          <EvaluationRow
            evaluation={evaluation}
            leadingPerson="evaluator"
            detail={
              evaluation.isAnonymous &&
              evaluationStrings.formatAnonymousTo(formatShortName(userName))
            }
          />
        )}
        empty={{
          icon: 'document-text-outline',
          title: evaluationStrings.historyEmptyTitle,
          message: reviewStrings.reviewEmptyMessages.completed,
        }}
      />
    </Screen>
  );
}
