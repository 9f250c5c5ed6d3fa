import { useImperativeHandle, useState } from 'react';

import { findFirstMissingQuestion, isAnswered } from '../../utils/answers';
import { ItemList } from '../ItemList';
import { QuestionCard } from './QuestionCard';
import { useQuestionScroll } from './useQuestionScroll';

const INITIAL_QUESTION_COUNT = 5;

/**
 * The questions of a form. `ref.current.validateAnswers()` returns whether every required question
 * is answered, and otherwise highlights the first missing one and scrolls to it.
 */
export function QuestionList({ ref, questions, answers, onAnswer, header }) {
  const { scrollToQuestion, listProps } = useQuestionScroll(questions.length);
  const [missingQuestionId, setMissingQuestionId] = useState(null);

  useImperativeHandle(ref, () => ({
    validateAnswers() {
      const missingQuestion = findFirstMissingQuestion(questions, answers);
      setMissingQuestionId(missingQuestion?.id);
      if (missingQuestion) scrollToQuestion(questions.indexOf(missingQuestion));
      return !missingQuestion;
    },
  }));

  return (
    <ItemList
      {...listProps}
      hasCardItems
      items={questions}
      header={header}
      initialNumToRender={INITIAL_QUESTION_COUNT}
      renderItem={(question, index) => (
        <QuestionCard
          question={question}
          index={index}
          answer={answers[question.id]}
          isMissing={question.id === missingQuestionId && !isAnswered(answers[question.id])}
          onAnswer={onAnswer}
        />
      )}
    />
  );
}
