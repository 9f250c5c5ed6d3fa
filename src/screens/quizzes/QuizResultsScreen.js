import { useInfiniteQuery } from '@tanstack/react-query';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { LinkRow } from '../../components/LinkRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { quizStrings } from '../../i18n/quizzes';
import { getQuizTotalsQuery } from '../../services/quizzesApi';
import { joinDetails } from '../../utils/text';
import { SendReminderButton } from '../notifications/components/SendReminderButton';

function describeTotals(totals) {
  if (totals.assignedCount === 0) return quizStrings.notAssigned;
  return joinDetails(
    totals.isArchived && quizStrings.archived,
    quizStrings.formatSubmittedCount(totals),
    totals.meanScore !== null && quizStrings.formatMeanScore(totals.meanScore),
  );
}

export function QuizResultsScreen({ navigation }) {
  const query = useInfiniteQuery(getQuizTotalsQuery());
  const hasOutstandingQuiz = query.data?.some(
    (totals) => totals.submittedCount < totals.assignedCount,
  );

  return (
    <Screen
      title={quizStrings.resultsTitle}
      footer={
        query.data?.length > 0 && (
          <Button
            label={quizStrings.assignTitle}
            onPress={() => navigation.navigate(ROUTE_NAMES.assignQuiz)}
          />
        )
      }
    >
      <QueryList
        query={query}
        header={hasOutstandingQuiz && <SendReminderButton type="quiz" variant="outlined" isSmall />}
        getKey={(totals) => totals.templateId}
        renderItem={(totals) => (
          <LinkRow
            title={totals.title}
            subtitle={describeTotals(totals)}
            trailing={
              totals.overdueCount > 0 && (
                <Badge tone="danger" label={quizStrings.formatOverdueCount(totals.overdueCount)} />
              )
            }
            routeName={ROUTE_NAMES.quizResultDetail}
            params={{ templateId: totals.templateId }}
          />
        )}
        empty={{
          icon: 'help-circle-outline',
          tone: 'info',
          title: quizStrings.historyEmptyTitle,
          message: quizStrings.resultsEmptyMessage,
          action: {
            label: quizStrings.createQuiz,
            onPress: () => navigation.navigate(ROUTE_NAMES.templateEditor, { kind: 'quiz' }),
          },
        }}
      />
    </Screen>
  );
}
