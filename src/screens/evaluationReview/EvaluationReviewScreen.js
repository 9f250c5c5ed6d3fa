import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { ReviewRow } from './components/ReviewRow';
import { SubjectFilter } from './components/SubjectFilter';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { reviewStrings } from '../../i18n/evaluations';
import { getProgramEvaluationsQuery } from '../../services/evaluationsApi';
import { buildOptions } from '../../utils/collections';

const QUEUE_OPTIONS = buildOptions(reviewStrings.reviewQueues);

export function EvaluationReviewScreen({ route }) {
  const [queue, setQueue] = useState(route.params?.queue ?? 'completed');
  const [subjectId, setSubjectId] = useState(null);
  const query = useInfiniteQuery(getProgramEvaluationsQuery({ queue, subjectId }));

  return (
    <Screen
      title={reviewStrings.reviewTitle}
      toolbar={
        <>
          <SegmentedControl options={QUEUE_OPTIONS} value={queue} onChange={setQueue} />
          <SubjectFilter value={subjectId} onChange={setSubjectId} />
        </>
      }
    >
      <QueryList
        query={query}
        renderItem={(evaluation) => <ReviewRow evaluation={evaluation} />}
        empty={{
          icon: 'flag-outline',
          tone: 'violet',
          title: reviewStrings.reviewEmptyTitle,
          message: reviewStrings.reviewEmptyMessages[queue],
        }}
        onClearFilter={subjectId && (() => setSubjectId(null))}
      />
    </Screen>
  );
}
