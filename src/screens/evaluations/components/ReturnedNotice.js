import { Notice } from '../../../components/Notice';
import { evaluationStrings } from '../../../i18n/evaluations';

export function ReturnedNotice({ comment }) {
  return (
    <Notice
      tone="warning"
      icon="arrow-undo-outline"
      title={evaluationStrings.returnedTitle}
      message={comment}
    />
  );
}
