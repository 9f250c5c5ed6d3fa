import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../../components/Notice';
import { SyncFailureNotice } from '../../../components/SyncFailureNotice';
import { VERIFICATION_STATUSES } from '../../../constants/verification';
import { verificationStrings } from '../../../i18n/verification';
import { SYNC_STATES } from '../../../sync/queueRules';
import { formatDate } from '../../../utils/dates';
import { insertNoBreakSpaces } from '../../../utils/text';

function getNoticeProps(log, isOwner) {
  const { status, reviewerName, reviewedAt } = log;
  const reviewDate = reviewedAt && insertNoBreakSpaces(formatDate(reviewedAt));

  if (status === VERIFICATION_STATUSES.verified) {
    const title = log.isImported
      ? verificationStrings.importedTitle
      : verificationStrings.formatVerifiedBy(reviewerName, reviewDate);
    return {
      tone: 'success',
      icon: 'lock-closed',
      title,
      message: verificationStrings.lockedMessage,
    };
  }

  if (status === VERIFICATION_STATUSES.rejected) {
    const title = verificationStrings.formatRejectedBy(reviewerName, reviewDate);
    return { tone: 'danger', icon: 'close-circle', title, message: log.rejectionReason };
  }

  if (!isOwner) return null;

  if (log.syncState === SYNC_STATES.local) {
    return {
      icon: 'phone-portrait-outline',
      title: verificationStrings.unsentTitle,
      message: verificationStrings.unsentMessage,
    };
  }

  return {
    tone: 'info',
    icon: 'time-outline',
    title: verificationStrings.formatAwaiting(log.supervisorName),
    message: verificationStrings.editableMessage,
  };
}

/** The sync or verification status of `log`: a procedure, a patient log or a duty entry. */
export function LogStatusNotice({ log, isOwner, formRouteName }) {
  const navigation = useNavigation();

  if (log.syncFailure) {
    return (
      <SyncFailureNotice
        recordId={log.id}
        failure={log.syncFailure}
        onEdit={() => navigation.navigate(formRouteName, { id: log.id })}
        onDiscarded={() => navigation.goBack()}
      />
    );
  }

  const noticeProps = getNoticeProps(log, isOwner);
  return noticeProps && <Notice {...noticeProps} />;
}
