import { useInfiniteQuery } from '@tanstack/react-query';

import { EvaluationRow } from '../../components/EvaluationRow';
import { IconButton } from '../../components/IconButton';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { evaluationStrings, reviewStrings } from '../../i18n/evaluations';
import { getProgramEvaluationsQuery } from '../../services/evaluationsApi';
import { SendReminderButton } from '../notifications/components/SendReminderButton';

export function OutstandingEvaluationsScreen({ navigation }) {
  const query = useInfiniteQuery(getProgramEvaluationsQuery({ queue: 'outstanding' }));
  const openAssignForm = () => navigation.navigate(ROUTE_NAMES.assignEvaluations);

  return (
    <Screen
      title={reviewStrings.outstandingTitle}
      headerRight={<IconButton icon="add" label={reviewStrings.assign} onPress={openAssignForm} />}
      footer={query.data?.length > 0 && <SendReminderButton type="evaluation" />}
    >
      <QueryList
        query={query}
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
          action: { label: reviewStrings.assignTitle, onPress: openAssignForm },
        }}
      />
    </Screen>
  );
}
