import { SummarySection } from './SummarySection';
import { AppText } from '../../../components/AppText';
import { Inset } from '../../../components/Card';
import { DeferredContent } from '../../../components/DeferredContent';
import { ReviewCard } from '../../../components/ReviewCard';
import { RowGroup } from '../../../components/RowGroup';
import { summaryStrings as strings } from '../../../i18n/reports';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { TemplateResultsCard } from '../../feedback/components/TemplateResultsCard';
import { CompetencyChart } from '../../milestones/components/CompetencyChart';
import { LevelRow } from '../../milestones/components/LevelRow';
import { describeRatingCounts } from '../../milestones/milestoneFigures';
import { listRatedSubcompetencies } from '../summaryFigures';

export function MilestoneSection({ summary }) {
  const ratedSubcompetencies = listRatedSubcompetencies(summary);
  if (ratedSubcompetencies.length === 0)
    return <SummarySection title={strings.milestones} emptyMessage={strings.noMilestones} />;

  return (
    <SummarySection title={strings.milestones}>
      <CompetencyChart competencies={summary.milestones.competencies} selfLabel={strings.self} />
      <DeferredContent>
        <RowGroup>
          {ratedSubcompetencies.map((rated) => (
            <LevelRow
              key={rated.id}
              title={rated.title}
              subtitle={describeRatingCounts(rated)}
              levels={rated}
              selfLabel={strings.self}
            />
          ))}
        </RowGroup>
      </DeferredContent>
    </SummarySection>
  );
}

export function ScoreSections({ scores, anonymousSummaries }) {
  return (
    <>
      <SummarySection title={strings.scores} emptyMessage={scores.length === 0 && strings.noScores}>
        {scores.map((results) => (
          <TemplateResultsCard key={results.templateId} results={results} />
        ))}
      </SummarySection>
      {anonymousSummaries.length > 0 && (
        <SummarySection title={strings.anonymous}>
          {anonymousSummaries.map((results) => (
            <TemplateResultsCard key={results.templateId} results={results} isAnonymous />
          ))}
        </SummarySection>
      )}
    </>
  );
}

export function CommentCard({ comment: { evaluatorName, title, observedOn, question, text } }) {
  return (
    <ReviewCard personName={evaluatorName} subtitle={joinDetails(title, formatDate(observedOn))}>
      <Inset>
        <AppText variant="caption" color="textMuted">
          {question}
        </AppText>
        <AppText selectable>{text}</AppText>
      </Inset>
    </ReviewCard>
  );
}
