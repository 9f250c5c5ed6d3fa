import { GiveFeedbackShortcuts } from './GiveFeedbackShortcuts';
import { RequestFeedbackLinks } from './RequestFeedbackLinks';
import { UnsentFeedback } from './UnsentFeedback';
import { useSession } from '../../../hooks/useSession';

export function HomeFeedbackShortcuts() {
  const { isTrainee } = useSession();

  return (
    <>
      {isTrainee ? <RequestFeedbackLinks /> : <GiveFeedbackShortcuts />}
      <UnsentFeedback />
    </>
  );
}
