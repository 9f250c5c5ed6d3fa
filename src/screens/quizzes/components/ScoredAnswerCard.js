import { AppText } from '../../../components/AppText';
import { Card, Inset } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { QuestionHeading } from '../../../components/questions/QuestionHeading';
import { useTintStyle } from '../../../hooks/useTintStyle';
import { questionStrings } from '../../../i18n/questions';
import { quizStrings } from '../../../i18n/quizzes';
import { joinDetails } from '../../../utils/text';

/** A multiple-choice question with the learner's answer and, if that is wrong, the correct one. */
export function ScoredAnswerCard({ question, index, answer, answerLabel }) {
  const { id, options, correctOption } = question;
  const isCorrect = answer === correctOption;

  return (
    <Card gap="sm" testID={`answer-${id}`}>
      <QuestionHeading question={question} index={index} />
      <MarkedOption
        label={joinDetails(answerLabel, isCorrect ? quizStrings.correct : quizStrings.incorrect)}
        text={options[answer] ?? questionStrings.noAnswer}
        isCorrect={isCorrect}
      />
      {!isCorrect && (
        <MarkedOption label={quizStrings.correctAnswer} text={options[correctOption]} isCorrect />
      )}
    </Card>
  );
}

function MarkedOption({ label, text, isCorrect }) {
  const tone = isCorrect ? 'success' : 'danger';
  const tintStyle = useTintStyle(tone);

  return (
    <Inset style={tintStyle}>
      <Row align="flex-start">
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={tone} />
        <Column gap="none" fill>
          <AppText variant="captionStrong" color={tone}>
            {label}
          </AppText>
          <AppText>{text}</AppText>
        </Column>
      </Row>
    </Inset>
  );
}
