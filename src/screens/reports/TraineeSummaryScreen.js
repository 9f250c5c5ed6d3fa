import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { CommentCard, MilestoneSection, ScoreSections } from './components/EvaluationSections';
import {
  AttendanceSection,
  DutySection,
  ProcedureSection,
  QuizSection,
} from './components/RecordSections';
import { SummaryOverview } from './components/SummaryOverview';
import { SummarySection } from './components/SummarySection';
import { renderSummaryHtml } from './summaryHtml';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { DeferredContent } from '../../components/DeferredContent';
import { QueryList } from '../../components/QueryList';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { summaryStrings } from '../../i18n/reports';
import { getTraineeSummaryQuery } from '../../services/reportsApi';
import { formatPeriod } from '../milestones/milestoneFigures';

export function TraineeSummaryScreen({ route }) {
  const [date, setDate] = useState(null);
  const userId = route.params?.userId;
  const query = useQuery(getTraineeSummaryQuery({ userId, date }));
  const summary = query.data;
  // The first response keeps the period chips on screen while another period loads or fails.
  const defaultSummary = useQuery({ ...getTraineeSummaryQuery({ userId }), enabled: false }).data;

  return (
    <Screen
      title={summaryStrings.title}
      toolbar={
        defaultSummary && (
          <ChipGroup
            isFilter
            options={defaultSummary.periods.map((period) => ({
              value: period.startDate,
              label: formatPeriod(period.startDate),
            }))}
            value={date ?? defaultSummary.period.startDate}
            onChange={setDate}
          />
        )
      }
      footer={summary && <SharePdfButton summary={summary} />}
    >
      {summary ? (
        <QueryList
          query={query}
          hasCardItems
          header={<SummarySections summary={summary} />}
          items={summary.comments}
          // The header is several screens tall.
          initialNumToRender={1}
          getKey={(_comment, index) => String(index)}
          renderItem={(comment) => <CommentCard comment={comment} />}
          ListEmptyComponent={null}
        />
      ) : (
        <ScrollBody>
          <QueryFallback query={query} skeleton={<Skeleton shape="cards" />} />
        </ScrollBody>
      )}
    </Screen>
  );
}

function SummarySections({ summary }) {
  return (
    <>
      <SummaryOverview summary={summary} />
      <MilestoneSection summary={summary} />
      <DeferredContent>
        <LowerSections summary={summary} />
      </DeferredContent>
    </>
  );
}

function LowerSections({ summary }) {
  return (
    <>
      <ProcedureSection userId={summary.trainee.id} procedures={summary.procedures} />
      <DutySection dutyTotals={summary.dutyTotals} violations={summary.violations} />
      <AttendanceSection attendance={summary.attendance} />
      <QuizSection quizzes={summary.quizzes} />
      <ScoreSections scores={summary.scores} anonymousSummaries={summary.anonymousSummaries} />
      <SummarySection
        title={summaryStrings.comments}
        emptyMessage={summary.comments.length === 0 && summaryStrings.noComments}
      />
    </>
  );
}

function SharePdfButton({ summary }) {
  const { shareSheet } = useServices().adapters;
  const { showError } = useFeedback();
  const fileName = `${summary.trainee.displayName} ${formatPeriod(summary.period.startDate)}.pdf`;
  const shareMutation = useMutation({
    mutationFn: () => shareSheet.sharePdf({ fileName, html: renderSummaryHtml(summary) }),
    onError: showError,
  });

  return (
    <Button
      icon="share-outline"
      label={summaryStrings.sharePdf}
      isBusy={shareMutation.isPending}
      onPress={() => shareMutation.mutate()}
    />
  );
}
