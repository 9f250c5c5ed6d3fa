import { CancelledNotice } from './CancelledNotice';
import { Notice } from '../../../components/Notice';
import { conferenceStrings } from '../../../i18n/conferences';
import { formatDateTime } from '../../../utils/dates';
import { isCompleted, isUnfinished } from '../../../utils/evaluations';

function describeCredit({ cmeCreditHours, cmeEvaluationStatus: status }) {
  if (cmeCreditHours === null) return null;

  const credit = conferenceStrings.formatCredit(cmeCreditHours);
  if (isUnfinished({ status })) return conferenceStrings.formatCreditPending(credit);
  return isCompleted({ status }) ? conferenceStrings.formatCreditEarned(credit) : null;
}

/** The user's own attendance at `conference`, and its CME credit. */
export function AttendanceNotice({ conference }) {
  if (conference.isCancelled) return <CancelledNotice />;
  if (!conference.attendedAt) return null;

  const recordedAt = conferenceStrings.formatRecordedAt(formatDateTime(conference.attendedAt));
  return (
    <Notice
      tone="success"
      icon="checkmark-circle"
      title={conferenceStrings.checkedInTitle}
      message={[recordedAt, describeCredit(conference)].filter(Boolean).join(' ')}
    />
  );
}
