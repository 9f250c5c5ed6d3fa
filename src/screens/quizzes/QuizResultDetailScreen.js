import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { AttemptList } from './components/AttemptList';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CompletionBar } from '../../components/CompletionBar';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { assignmentStrings } from '../../i18n/assignments';
import { quizStrings } from '../../i18n/quizzes';
import { getQuizResultsQuery } from '../../services/quizzesApi';
import { buildOptions } from '../../utils/collections';

const VIEW_OPTIONS = buildOptions(quizStrings.views);

export function QuizResultDetailScreen({ navigation, route }) {
  const { templateId } = route.params;
  const [view, setView] = useState('submitted');
  const query = useQuery(getQuizResultsQuery(templateId));
  const results = query.data;
  if (!results) return <QueryFallbackScreen title={quizStrings.quiz} query={query} />;

  const header = (
    <>
      <TotalsCard totals={results} />
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
    </>
  );

  return (
    <Screen
      title={results.title}
      footer={
        !results.isArchived && (
          <Button
            label={quizStrings.assignThis}
            onPress={() => navigation.navigate(ROUTE_NAMES.assignQuiz, { templateId })}
          />
        )
      }
    >
      {view === 'questions' ? (
        <QueryList
          query={query}
          hasCardItems
          items={results.questions}
          header={header}
          renderItem={(question) => <QuestionResultCard question={question} />}
        />
      ) : (
        <AttemptList
          templateId={templateId}
          isSubmitted={view === 'submitted'}
          header={header}
          emptyText={quizStrings.emptyViews[view]}
        />
      )}
    </Screen>
  );
}

function TotalsCard({ totals }) {
  const { meanScore, assignedCount, submittedCount, overdueCount } = totals;

  return (
    <Card>
      <Row justify="space-between" align="flex-start" wrap>
        <Column gap="none">
          <AppText variant="caption" color="textMuted">
            {quizStrings.meanScore}
          </AppText>
          <AppText variant="statistic">{quizStrings.formatScore(meanScore)}</AppText>
        </Column>
        {overdueCount > 0 && (
          <Badge tone="danger" label={assignmentStrings.formatOverdueCount(overdueCount)} />
        )}
        {assignedCount === 0 && <Badge label={quizStrings.notAssigned} />}
      </Row>
      {assignedCount > 0 && (
        <CompletionBar completedCount={submittedCount} assignedCount={assignedCount} />
      )}
    </Card>
  );
}

function QuestionResultCard({ question: { text, correctCount, attemptCount } }) {
  const isMostlyCorrect = correctCount > attemptCount - correctCount;

  return (
    <Card gap="sm">
      <AppText variant="bodyStrong">{text}</AppText>
      {attemptCount === 0 ? (
        <AppText variant="caption" color="textMuted">
          {quizStrings.noAttempts}
        </AppText>
      ) : (
        <ProgressBar
          label={quizStrings.correct}
          color={isMostlyCorrect ? 'success' : 'brand'}
          value={correctCount}
          max={attemptCount}
          caption={quizStrings.formatCorrectCount(correctCount, attemptCount)}
        />
      )}
    </Card>
  );
}
