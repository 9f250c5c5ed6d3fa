import { questionStrings } from '../../i18n/questions';
import { MAX_MILESTONE_LEVEL, getMaxRating, isAnswered } from '../../utils/answers';
import { AppText } from '../AppText';
import { Card, Inset } from '../Card';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { describeLevel } from './MilestoneInput';
import { QuestionHeading } from './QuestionHeading';

/** A question with its answer, read-only. */
export function AnswerCard({ question, index, answer }) {
  return (
    <Card gap="sm">
      <QuestionHeading question={question} index={index} />
      <AnswerValue question={question} answer={answer} />
    </Card>
  );
}

function AnswerValue({ question, answer }) {
  if (!isAnswered(answer)) return <AppText color="textMuted">{questionStrings.noAnswer}</AppText>;

  if (question.type === 'scale') {
    const pointCount = getMaxRating(question);
    const label = questionStrings.formatScalePoint(answer, pointCount);
    return (
      <Rating
        label={label}
        value={answer}
        max={pointCount}
        description={question.options?.[answer - 1]}
      />
    );
  }
  if (question.type === 'milestone' && typeof answer === 'number') {
    const label = questionStrings.formatLevel(answer);
    return (
      <Rating
        label={label}
        value={answer}
        max={MAX_MILESTONE_LEVEL}
        description={describeLevel(question, answer)}
      />
    );
  }

  const labelsByType = {
    milestone: questionStrings.namedLevels,
    yesno: questionStrings.yesNo,
    choice: question.options,
  };
  return (
    <Inset>
      <AppText selectable>
        {question.type === 'text' ? answer : labelsByType[question.type][answer]}
      </AppText>
    </Inset>
  );
}

function Rating({ label, value, max, description }) {
  return (
    <Column gap="xs">
      <Row gap="md">
        <AppText variant="section" color="accent">
          {label}
        </AppText>
        <Column fill aria-hidden>
          <ProgressBar label={label} value={value} max={max} />
        </Column>
      </Row>
      {Boolean(description) && (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      )}
    </Column>
  );
}
