import { Notice } from '../../../components/Notice';
import { conferenceStrings } from '../../../i18n/conferences';

export function CancelledNotice() {
  return (
    <Notice
      icon="lock-closed-outline"
      title={conferenceStrings.cancelledTitle}
      message={conferenceStrings.cancelledMessage}
    />
  );
}
