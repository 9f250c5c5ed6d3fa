import { EntryReviewActions } from './components/EntryReviewActions';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { OwnerActions } from '../../components/OwnerActions';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { RefetchErrorBanner, hasRefetchError } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { VerificationBadges } from '../../components/VerificationBadges';
import { RESOURCES } from '../../constants/resources';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { VERIFICATION_STATUSES } from '../../constants/verification';
import { useLog } from '../../hooks/useLog';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useSession } from '../../hooks/useSession';
import { dutyStrings } from '../../i18n/dutyHours';
import {
  formatHours,
  formatShiftInstant,
  formatShiftTitle,
  getShiftHours,
} from '../../utils/dutyHours';
import { formatRoles } from '../../utils/people';
import { LogStatusNotice } from '../logs/components/LogStatusNotice';

export function DutyEntryScreen({ route }) {
  const { user } = useSession();
  const { query, log: entry } = useLog(RESOURCES.dutyEntries, route.params.id);
  if (!entry) return <QueryFallbackScreen title={dutyStrings.entryTitle} query={query} />;

  // An entry that exists only in the queue has no `userId` yet.
  const isOwn = (entry.userId ?? user.id) === user.id;
  const isOnServer = query.isEnabled;

  function renderFooter() {
    if (!isOwn)
      return (
        entry.status !== VERIFICATION_STATUSES.rejected && <EntryReviewActions entry={entry} />
      );
    if (entry.status === VERIFICATION_STATUSES.verified || entry.syncFailure) return null;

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
      <ScrollBody onRefresh={isOnServer ? query.refetch : undefined}>
        {hasRefetchError(query) && <RefetchErrorBanner query={query} />}
        <LogStatusNotice log={entry} isOwner={isOwn} formRouteName={ROUTE_NAMES.dutyEntryForm} />
        <EntryDetail entry={entry} isOwn={isOwn} />
      </ScrollBody>
    </Screen>
  );
}

function EntryDetail({ entry, isOwn }) {
  const owner = usePeopleOptions().people.find((person) => person.id === entry.userId);

  return (
    <>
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
    </>
  );
}
