import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { EvaluationRow } from '../../components/EvaluationRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSession } from '../../hooks/useSession';
import { evaluationStrings } from '../../i18n/evaluations';
import { getOwnEvaluationsQuery } from '../../services/evaluationsApi';
import { buildOptions } from '../../utils/collections';

const RELATION_OPTIONS = buildOptions(evaluationStrings.relations);

export function EvaluationHistoryScreen() {
  const { isTrainee } = useSession();
  const [relation, setRelation] = useState(isTrainee ? 'subject' : 'evaluator');
  const query = useInfiniteQuery(getOwnEvaluationsQuery(relation));
  const otherPerson = relation === 'subject' ? 'evaluator' : 'subject';

  return (
    <Screen
      title={evaluationStrings.historyTitle}
      toolbar={
        <SegmentedControl options={RELATION_OPTIONS} value={relation} onChange={setRelation} />
      }
    >
      <QueryList
        query={query}
        renderItem={(evaluation) => (
          <EvaluationRow evaluation={evaluation} leadingPerson={otherPerson} />
        )}
        empty={{
          icon: 'document-text-outline',
          title: evaluationStrings.historyEmptyTitle,
          message: evaluationStrings.historyEmptyMessages[relation],
        }}
      />
    </Screen>
  );
}
