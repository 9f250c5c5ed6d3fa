import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { SubjectFilter } from './components/SubjectFilter';
import { EvaluationRow } from '../../components/EvaluationRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { assignmentStrings } from '../../i18n/assignments';
import { commonStrings } from '../../i18n/common';
import { evaluationStrings, reviewStrings } from '../../i18n/evaluations';
import { getProgramEvaluationsQuery } from '../../services/evaluationsApi';
import { isPast } from '../../utils/dates';
import { AssignmentFooter } from '../admin/components/AssignmentFooter';

function getSectionTitle({ dueAt }) {
  return isPast(dueAt) ? commonStrings.overdue : assignmentStrings.upcoming;
}

export function OutstandingEvaluationsScreen({ navigation }) {
  const [subjectId, setSubjectId] = useState(null);
  const query = useInfiniteQuery(getProgramEvaluationsQuery({ queue: 'outstanding', subjectId }));

  return (
    <Screen
      title={reviewStrings.outstandingTitle}
      toolbar={<SubjectFilter value={subjectId} onChange={setSubjectId} />}
      footer={
        <AssignmentFooter
          type="evaluation"
          // A reminder goes to the whole program, which a filtered list would not suggest.
          canRemind={!subjectId && query.data?.length > 0}
          assignLabel={assignmentStrings.assign}
          onAssign={() => navigation.navigate(ROUTE_NAMES.assignEvaluations, { subjectId })}
        />
      }
    >
      <QueryList
        query={query}
        hasMinorSections
        getSectionTitle={getSectionTitle}
        renderItem={(evaluation) => (
          <EvaluationRow
            evaluation={evaluation}
            leadingPerson="evaluator"
            detail={
              evaluation.subjectName && evaluationStrings.formatSubject(evaluation.subjectName)
            }
          />
        )}
        empty={{
          icon: 'hourglass-outline',
          title: reviewStrings.outstandingEmptyTitle,
          message: reviewStrings.outstandingEmptyMessage,
        }}
        onClearFilter={subjectId && (() => setSubjectId(null))}
      />
    </Screen>
  );
}
