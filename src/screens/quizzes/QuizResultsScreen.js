import { useInfiniteQuery } from '@tanstack/react-query';

import { AssignmentRow } from '../../components/AssignmentRow';
import { IconButton } from '../../components/IconButton';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { quizStrings } from '../../i18n/quizzes';
import { getQuizTotalsQuery } from '../../services/quizzesApi';
import { joinDetails } from '../../utils/text';
import { AssignmentFooter } from '../admin/components/AssignmentFooter';

function describeScores({ assignedCount, meanScore }) {
  if (assignedCount === 0) return quizStrings.notAssigned;
  return meanScore === null
    ? quizStrings.emptyViews.submitted.title
    : quizStrings.formatMeanScore(meanScore);
}

function renderTotals(totals) {
  return (
    <AssignmentRow
      icon="help-circle-outline"
      tone="info"
      title={totals.title}
      detail={joinDetails(totals.isArchived && quizStrings.archived, describeScores(totals))}
      assignedCount={totals.assignedCount}
      completedCount={totals.submittedCount}
      overdueCount={totals.overdueCount}
      routeName={ROUTE_NAMES.quizResultDetail}
      params={{ templateId: totals.templateId }}
    />
  );
}

export function QuizResultsScreen({ navigation }) {
  const query = useInfiniteQuery(getQuizTotalsQuery());
  const hasQuizzes = query.data?.length > 0;
  const createAction = {
    label: quizStrings.createQuiz,
    onPress: () => navigation.navigate(ROUTE_NAMES.templateEditor, { kind: 'quiz' }),
  };

  return (
    <Screen
      title={quizStrings.resultsTitle}
      headerRight={hasQuizzes && <IconButton icon="create-outline" {...createAction} />}
      footer={
        hasQuizzes && (
          <AssignmentFooter
            type="quiz"
            canRemind={query.data.some((totals) => totals.submittedCount < totals.assignedCount)}
            assignLabel={quizStrings.assignTitle}
            onAssign={() => navigation.navigate(ROUTE_NAMES.assignQuiz)}
          />
        )
      }
    >
      <QueryList
        query={query}
        getKey={(totals) => totals.templateId}
        renderItem={renderTotals}
        empty={{
          icon: 'help-circle-outline',
          tone: 'info',
          title: quizStrings.historyEmptyTitle,
          message: quizStrings.resultsEmptyMessage,
          action: createAction,
        }}
      />
    </Screen>
  );
}
