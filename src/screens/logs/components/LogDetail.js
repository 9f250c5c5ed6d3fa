import { LogCard } from './LogCard';
import { LogStatusNotice } from './LogStatusNotice';
import { ReviewerActions } from './ReviewerActions';
import { UnverifyButton } from './UnverifyButton';
import { OwnerActions } from '../../../components/OwnerActions';
import { RefetchErrorBanner, hasRefetchError } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { logStrings } from '../../../i18n/logs';
import { useLogPermissions } from '../hooks/useLogPermissions';

/**
 * One log with the actions that the user has on it. `children` go under its card, and `followUp`
 * fills the footer once there is nothing to edit or review.
 */
export function LogDetail({ title, logType, log, query, facts, verifiedRole, followUp, children }) {
  const { isOwner, canEdit, canReview, canUnverify } = useLogPermissions(log);
  const isOnServer = query.isEnabled;

  function renderFooter() {
    if (canReview)
      return <ReviewerActions resource={logType.resource} log={log} verifiedRole={verifiedRole} />;
    if (!canEdit || log.syncFailure) return followUp;

    return (
      <OwnerActions
        resource={logType.resource}
        record={log}
        formRouteName={logType.formRouteName}
        title={logStrings.deleteTitle}
        message={logStrings.deleteMessage}
        successMessage={logStrings.deleted}
      />
    );
  }

  return (
    <Screen title={title} footer={renderFooter()}>
      <ScrollBody onRefresh={isOnServer ? query.refetch : undefined}>
        {hasRefetchError(query) && <RefetchErrorBanner query={query} />}
        <LogStatusNotice log={log} isOwner={isOwner} formRouteName={logType.formRouteName} />
        <LogCard logType={logType} log={log} isOwner={isOwner} facts={facts} />
        {children}
        {canUnverify && <UnverifyButton resource={logType.resource} log={log} />}
      </ScrollBody>
    </Screen>
  );
}
