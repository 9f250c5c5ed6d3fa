import dayjs from 'dayjs';

import { useLeavePeriods } from './hooks/useDutyRecords';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LinkRow } from '../../components/LinkRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SyncBadge } from '../../components/SyncBadge';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { leaveStrings } from '../../i18n/dutyHours';
import { formatDateRange } from '../../utils/dates';

function formatLength({ startDate, endDate }) {
  return leaveStrings.formatDayCount(dayjs(endDate).diff(startDate, 'day') + 1);
}

export function LeavePeriodsScreen({ navigation }) {
  const { query, records: periods } = useLeavePeriods();

  return (
    <Screen
      title={leaveStrings.title}
      footer={
        <Button
          icon="add"
          label={leaveStrings.logLeave}
          onPress={() => navigation.navigate(ROUTE_NAMES.leaveForm)}
        />
      }
    >
      <QueryList
        query={query}
        items={periods}
        header={
          periods?.length > 0 && <AppText color="textSecondary">{leaveStrings.explanation}</AppText>
        }
        renderItem={(period) => (
          <LinkRow
            icon="airplane-outline"
            tone="success"
            title={formatDateRange(period.startDate, period.endDate)}
            subtitle={period.syncFailure?.message ?? formatLength(period)}
            trailing={<SyncBadge syncState={period.syncState} />}
            routeName={ROUTE_NAMES.leaveForm}
            params={{ id: period.id }}
          />
        )}
        empty={{
          icon: 'airplane-outline',
          title: leaveStrings.emptyTitle,
          message: leaveStrings.explanation,
        }}
      />
    </Screen>
  );
}
