import { useCallback, useState } from 'react';

import { SelfAssessmentNotice } from './SelfAssessmentNotice';
import { AppText } from '../../../components/AppText';
import { QuestionList } from '../../../components/questions/QuestionList';
import { templateStrings } from '../../../i18n/templates';

/** The questions as their recipient sees them. Answers can be tried and are not stored. */
export function TemplatePreview({ template: { kind, questions }, header }) {
  const [answers, setAnswers] = useState({});
  const setAnswer = useCallback(
    (questionId, answer) => setAnswers((previous) => ({ ...previous, [questionId]: answer })),
    [],
  );

  return (
    <QuestionList
      questions={questions}
      answers={answers}
      onAnswer={setAnswer}
      header={
        <>
          {header}
          <AppText variant="caption" color="textMuted">
            {templateStrings.previewHint}
          </AppText>
          {kind === 'self' && <SelfAssessmentNotice />}
        </>
      }
    />
  );
}
