import { AppText } from '../../../components/AppText';
import { Inset } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { ReviewCard } from '../../../components/ReviewCard';
import { feedbackStrings } from '../../../i18n/feedback';
import { getMaxRating } from '../../../utils/answers';
import { formatAnswerCounts, formatMean, hasAnswers } from '../questionResults';

/** The aggregated answers of one template's evaluations. */
export function TemplateResultsCard({ results, isAnonymous = false }) {
  return (
    <ReviewCard
      title={results.title}
      subtitle={feedbackStrings.formatEvaluationCount(results.evaluationCount)}
      leading={
        isAnonymous ? (
          <IconTile icon="eye-off-outline" tone="violet" />
        ) : (
          <IconTile icon="create-outline" tone="accent" />
        )
      }
    >
      <Column gap="lg">
        {results.questions.filter(hasAnswers).map((question, index) => (
          <QuestionResults key={index} question={question} />
        ))}
      </Column>
    </ReviewCard>
  );
}

function QuestionResults({ question }) {
  const { text, mean, answerCounts, comments } = question;

  return (
    <Column gap="xs">
      <Row gap="md" align="flex-start">
        <Column fill>
          <AppText variant="label">{text}</AppText>
        </Column>
        {mean !== null && (
          <AppText variant="label" color="accent">
            {formatMean(question)}
          </AppText>
        )}
      </Row>
      {mean !== null && <ProgressBar label={text} value={mean} max={getMaxRating(question)} />}
      {answerCounts.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {formatAnswerCounts(question)}
        </AppText>
      )}
      {comments.map((comment, index) => (
        <Inset key={index}>
          <AppText selectable>{comment}</AppText>
        </Inset>
      ))}
    </Column>
  );
}
