import { useState } from 'react';

import { SelfAssessmentNotice } from './SelfAssessmentNotice';
import { AppText } from '../../../components/AppText';
import { QuestionList } from '../../../components/questions/QuestionList';
import { templateStrings } from '../../../i18n/templates';
import { createAnswerStore } from '../../../store/answerStore';

/** The questions as their recipient sees them. Answers can be tried and are not stored. */
export function TemplatePreview({ template: { kind, questions }, header }) {
  const [answerStore] = useState(() => createAnswerStore({}));

  return (
    <QuestionList
      questions={questions}
      answerStore={answerStore}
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
