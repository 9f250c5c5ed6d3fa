import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../../components/Notice';
import { SyncFailureNotice } from '../../../components/SyncFailureNotice';
import { VERIFICATION_STATUSES } from '../../../constants/verification';
import { logStrings } from '../../../i18n/logs';
import { SYNC_STATES } from '../../../sync/queueRules';
import { formatDate } from '../../../utils/dates';

export function LogStatusNotice({ logType, log, isOwner }) {
  const navigation = useNavigation();
  const { id, status, reviewerName, reviewedAt, supervisorName } = log;

  if (log.syncFailure) {
    return (
      <SyncFailureNotice
        recordId={id}
        failure={log.syncFailure}
        onEdit={() => navigation.navigate(logType.formRouteName, { id })}
        onDiscarded={() => navigation.goBack()}
      />
    );
  }

  if (status === VERIFICATION_STATUSES.verified) {
    const title = log.isImported
      ? logStrings.importedTitle
      : logStrings.formatVerifiedBy(reviewerName, formatDate(reviewedAt));
    return (
      <Notice tone="success" icon="lock-closed" title={title} message={logStrings.lockedMessage} />
    );
  }

  if (status === VERIFICATION_STATUSES.rejected) {
    const title = logStrings.formatRejectedBy(reviewerName, formatDate(reviewedAt));
    return <Notice tone="danger" icon="close-circle" title={title} message={log.rejectionReason} />;
  }

  if (log.syncState === SYNC_STATES.local) {
    return (
      <Notice
        icon="phone-portrait-outline"
        title={logStrings.unsentTitle}
        message={logStrings.unsentMessage}
      />
    );
  }

  if (!isOwner) return null;

  const title = supervisorName
    ? logStrings.formatAwaiting(supervisorName)
    : logStrings.awaitingAdministrator;
  return (
    <Notice tone="info" icon="time-outline" title={title} message={logStrings.editableMessage} />
  );
}
