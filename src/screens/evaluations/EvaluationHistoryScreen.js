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
import { AnonymousSummaryList } from '../feedback/components/AnonymousSummaryList';

const SEGMENT_OPTIONS = buildOptions({
  ...evaluationStrings.relations,
  anonymous: evaluationStrings.anonymous,
});

export function EvaluationHistoryScreen() {
  const { isTrainee } = useSession();
  const [segment, setSegment] = useState(isTrainee ? 'subject' : 'evaluator');

  return (
    <Screen
      title={evaluationStrings.historyTitle}
      toolbar={<SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />}
    >
      {segment === 'anonymous' ? (
        <AnonymousSummaryList />
      ) : (
        <OwnEvaluationList relation={segment} />
      )}
    </Screen>
  );
}

function OwnEvaluationList({ relation }) {
  const query = useInfiniteQuery(getOwnEvaluationsQuery(relation));
  const otherPerson = relation === 'subject' ? 'evaluator' : 'subject';

  return (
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
  );
}
