import { useInfiniteQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { RateBar } from './RateBar';
import { Avatar } from '../../../components/Avatar';
import { LinkRow } from '../../../components/LinkRow';
import { QueryList } from '../../../components/QueryList';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { attendanceStrings } from '../../../i18n/conferences';
import { getAttendanceRatesQuery } from '../../../services/attendanceApi';
import { formatApiDate, getAcademicYearStart } from '../../../utils/dates';
import { formatRoles } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';

const PERIOD_DAY_COUNTS = { month: 30, quarter: 90 };

function getPeriodStart(period) {
  if (period === null) return getAcademicYearStart();
  return dayjs().subtract(PERIOD_DAY_COUNTS[period], 'day');
}

function renderRate(rate) {
  const { userId, displayName, attendedCount, expectedCount } = rate;
  const counts =
    expectedCount > 0
      ? attendanceStrings.formatConferenceCount(attendedCount, expectedCount)
      : attendanceStrings.noConferences;

  return (
    <LinkRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={joinDetails(formatRoles(rate), counts)}
      routeName={ROUTE_NAMES.attendanceHistory}
      params={{ userId, userName: displayName }}
    >
      <RateBar
        attendedCount={attendedCount}
        expectedCount={expectedCount}
        label={attendanceStrings.formatRateLabel(displayName)}
      />
    </LinkRow>
  );
}

export function AttendanceRateList({ filter: { role, period }, onChangeFilter }) {
  const query = useInfiniteQuery(
    getAttendanceRatesQuery({ role, from: formatApiDate(getPeriodStart(period)) }),
  );

  return (
    <QueryList
      query={query}
      getKey={(rate) => rate.userId}
      renderItem={renderRate}
      onClearFilter={role ? () => onChangeFilter({ role: null, period }) : undefined}
      empty={{
        icon: 'people-outline',
        title: attendanceStrings.noPeopleTitle,
        message: attendanceStrings.noPeopleMessage,
      }}
    />
  );
}
