import { useStore } from 'zustand';

import { questionStrings } from '../../i18n/questions';
import { countAnswered } from '../../utils/answers';
import { ProgressBar } from '../ProgressBar';

export function AnswerProgress({ questions, answerStore }) {
  const answeredCount = useStore(answerStore, (answers) => countAnswered(questions, answers));

  return (
    <ProgressBar
      label={questionStrings.progressLabel}
      value={answeredCount}
      max={questions.length}
      caption={questionStrings.formatProgress(answeredCount, questions.length)}
    />
  );
}
