import { ScoredAnswerCard } from './ScoredAnswerCard';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { QueryList } from '../../../components/QueryList';
import { AnswerCard } from '../../../components/questions/AnswerCard';
import { Screen } from '../../../components/Screen';
import { useSession } from '../../../hooks/useSession';
import { quizStrings } from '../../../i18n/quizzes';
import { describeAttempt, isScored } from '../attempts';

export function QuizReview({ attempt, query }) {
  const { title, userName, questions, answers } = attempt;
  const isOwnAttempt = useSession().user.id === attempt.userId;

  function renderAnswer(question, index) {
    const cardProps = { question, index, answer: answers[question.id] };
    if (!isScored(question)) return <AnswerCard {...cardProps} />;
    return (
      <ScoredAnswerCard
        {...cardProps}
        answerLabel={isOwnAttempt ? quizStrings.ownAnswer : quizStrings.learnerAnswer}
      />
    );
  }

  return (
    <Screen title={title} eyebrow={!isOwnAttempt && userName}>
      <QueryList
        query={query}
        hasCardItems
        items={questions}
        renderItem={renderAnswer}
        header={
          <>
            <ScoreCard attempt={attempt} />
            <Notice
              icon="lock-closed-outline"
              title={describeAttempt(attempt)}
              message={quizStrings.readOnly}
            />
          </>
        }
      />
    </Screen>
  );
}

function ScoreCard({ attempt: { score, questions, answers } }) {
  const scoredQuestions = questions.filter(isScored);
  const correctCount = scoredQuestions.filter(
    (question) => answers[question.id] === question.correctOption,
  ).length;

  return (
    <Card>
      <Row align="baseline" justify="space-between" wrap>
        <AppText variant="statistic">{quizStrings.formatScore(score)}</AppText>
        <AppText variant="bodyStrong" color="textSecondary">
          {quizStrings.formatCorrectCount(correctCount, scoredQuestions.length)}
        </AppText>
      </Row>
      <ProgressBar
        label={quizStrings.score}
        color="success"
        value={correctCount}
        max={scoredQuestions.length}
      />
    </Card>
  );
}
