import { useImperativeHandle, useState } from 'react';

import { QuestionCard } from './QuestionCard';
import { useQuestionScroll } from './useQuestionScroll';
import { findFirstInvalidQuestion } from '../../utils/answers';
import { ItemList } from '../ItemList';

const ESTIMATED_HEADER_HEIGHT = 100;

/**
 * The questions of a form. `ref.current.validateAnswers()` returns whether the answers can be
 * submitted, and otherwise highlights the first invalid one and scrolls to it.
 */
export function QuestionList({ ref, questions, answerStore, onChange, header }) {
  const { scrollToQuestion, listProps } = useQuestionScroll(questions.length);
  const [invalidQuestionId, setInvalidQuestionId] = useState(null);

  useImperativeHandle(ref, () => ({
    validateAnswers() {
      const invalidQuestion = findFirstInvalidQuestion(questions, answerStore.getState());
      setInvalidQuestionId(invalidQuestion?.id);
      if (invalidQuestion) scrollToQuestion(questions.indexOf(invalidQuestion));
      return !invalidQuestion;
    },
  }));

  return (
    <ItemList
      {...listProps}
      hasCardItems
      items={questions}
      header={header}
      estimatedHeaderHeight={ESTIMATED_HEADER_HEIGHT}
      renderItem={(question, index) => (
        <QuestionCard
          question={question}
          index={index}
          answerStore={answerStore}
          isValidated={question.id === invalidQuestionId}
          onChange={onChange}
        />
      )}
    />
  );
}
