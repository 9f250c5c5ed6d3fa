import { useImperativeHandle, useRef, useState } from 'react';

import { findFirstMissingQuestion, isAnswered } from '../../utils/answers';
import { ItemList } from '../ItemList';
import { QuestionCard } from './QuestionCard';

const INITIAL_QUESTION_COUNT = 5;
const SCROLL_RETRY_DELAY_MS = 50;

/**
 * The questions of a form. `ref.current.validateAnswers()` returns whether every required question
 * is answered, and otherwise highlights the first missing one and scrolls to it.
 */
export function QuestionList({ ref, questions, answers, onAnswer, header }) {
  const listRef = useRef(null);
  const [missingQuestionId, setMissingQuestionId] = useState(null);

  useImperativeHandle(ref, () => ({
    validateAnswers() {
      const missingQuestion = findFirstMissingQuestion(questions, answers);
      setMissingQuestionId(missingQuestion?.id);
      if (missingQuestion)
        listRef.current.scrollToIndex({ index: questions.indexOf(missingQuestion) });
      return !missingQuestion;
    },
  }));

  // A question that is not rendered yet has no position; moving toward it renders more of them.
  function scrollTowardQuestion({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(() => listRef.current?.scrollToIndex({ index }), SCROLL_RETRY_DELAY_MS);
  }

  return (
    <ItemList
      ref={listRef}
      hasCardItems
      items={questions}
      header={header}
      initialNumToRender={INITIAL_QUESTION_COUNT}
      onScrollToIndexFailed={scrollTowardQuestion}
      // On Android, clipping takes the focus from a text field near the edge.
      removeClippedSubviews={false}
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
