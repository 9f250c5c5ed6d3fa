import { useNavigation } from '@react-navigation/native';

import { EntryReviewActions } from './components/EntryReviewActions';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OwnerActions } from '../../components/OwnerActions';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { RefetchErrorBanner, hasRefetchError } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SyncFailureNotice } from '../../components/SyncFailureNotice';
import { VerificationBadges } from '../../components/VerificationBadges';
import { RESOURCES } from '../../constants/resources';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { VERIFICATION_STATUSES } from '../../constants/verification';
import { useLog } from '../../hooks/useLog';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useSession } from '../../hooks/useSession';
import { dutyStrings } from '../../i18n/dutyHours';
import { formatDate } from '../../utils/dates';
import {
  formatHours,
  formatShiftInstant,
  formatShiftTitle,
  getShiftHours,
} from '../../utils/dutyHours';
import { formatRoles } from '../../utils/people';

export function DutyEntryScreen({ route }) {
  const { user } = useSession();
  const { query, log: entry } = useLog(RESOURCES.dutyEntries, route.params.id);
  if (!entry) return <PlaceholderScreen title={dutyStrings.entryTitle} query={query} />;

  // An entry that exists only in the queue has no `userId` yet.
  const isOwn = (entry.userId ?? user.id) === user.id;

  function renderFooter() {
    if (!isOwn)
      return (
        entry.status !== VERIFICATION_STATUSES.rejected && <EntryReviewActions entry={entry} />
      );
    if (entry.status === VERIFICATION_STATUSES.verified) return null;

    return (
      <OwnerActions
        resource={RESOURCES.dutyEntries}
        record={entry}
        formRouteName={ROUTE_NAMES.dutyEntryForm}
        title={dutyStrings.deleteTitle}
        message={formatShiftTitle(entry)}
        successMessage={dutyStrings.deleted}
      />
    );
  }

  return (
    <Screen title={dutyStrings.entryTitle} footer={renderFooter()}>
      <ScrollBody onRefresh={query.refetch}>
        {hasRefetchError(query) && <RefetchErrorBanner query={query} />}
        <EntryDetail entry={entry} isOwn={isOwn} />
      </ScrollBody>
    </Screen>
  );
}

function EntryDetail({ entry, isOwn }) {
  const navigation = useNavigation();
  const owner = usePeopleOptions().people.find((person) => person.id === entry.userId);

  return (
    <>
      {entry.syncFailure && (
        <SyncFailureNotice
          recordId={entry.id}
          failure={entry.syncFailure}
          onDiscarded={navigation.goBack}
        />
      )}
      <ReviewNotice entry={entry} />
      <Card gap="sm">
        <VerificationBadges record={isOwn ? entry : { status: entry.status }} />
        <Row align="baseline" wrap>
          <AppText variant="statistic">{formatHours(getShiftHours(entry))}</AppText>
          <AppText color="textSecondary">{dutyStrings.shiftTypes[entry.shiftType]}</AppText>
        </Row>
      </Card>
      <RowGroup>
        {!isOwn && owner && (
          <ListRow
            leading={<Avatar name={owner.displayName} />}
            title={owner.displayName}
            subtitle={formatRoles(owner)}
          />
        )}
        <ListRow
          icon="log-in-outline"
          title={formatShiftInstant(entry.start)}
          subtitle={dutyStrings.start}
        />
        <ListRow
          icon="log-out-outline"
          title={formatShiftInstant(entry.end)}
          subtitle={dutyStrings.end}
        />
      </RowGroup>
      {isOwn && entry.status === VERIFICATION_STATUSES.rejected && (
        <AppText variant="caption" color="textMuted">
          {dutyStrings.rejectedHint}
        </AppText>
      )}
    </>
  );
}

function ReviewNotice({ entry: { status, reviewerName, reviewedAt, rejectionReason } }) {
  if (status === VERIFICATION_STATUSES.verified) {
    const title = dutyStrings.formatVerifiedBy(reviewerName, formatDate(reviewedAt));
    return (
      <Notice tone="success" icon="lock-closed" title={title} message={dutyStrings.lockedMessage} />
    );
  }
  if (status === VERIFICATION_STATUSES.rejected) {
    const title = dutyStrings.formatRejectedBy(reviewerName);
    return <Notice tone="danger" icon="close-circle" title={title} message={rejectionReason} />;
  }
  return null;
}
