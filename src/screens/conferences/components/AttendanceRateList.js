import { useInfiniteQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { RateBar } from './RateBar';
import { Avatar } from '../../../components/Avatar';
import { ChipGroup } from '../../../components/ChipGroup';
import { LinkRow } from '../../../components/LinkRow';
import { PickerChip } from '../../../components/PickerField';
import { QueryList } from '../../../components/QueryList';
import { USER_ROLES } from '../../../constants/roles';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { commonStrings } from '../../../i18n/common';
import { attendanceStrings } from '../../../i18n/conferences';
import { getAttendanceRatesQuery } from '../../../services/attendanceApi';
import { buildOptions } from '../../../utils/collections';
import { formatApiDate, getAcademicYearStart } from '../../../utils/dates';
import { formatRoles } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';

export const DEFAULT_RATE_FILTER = { role: USER_ROLES.trainee, period: 'academicYear' };

const PERIOD_DAY_COUNTS = { month: 30, quarter: 90 };
const PERIOD_OPTIONS = buildOptions(attendanceStrings.periods);
const ROLE_OPTIONS = Object.values(USER_ROLES).map((role) => ({
  value: role,
  label: commonStrings.groups[role],
}));

function getPeriodStart(period) {
  if (period === 'academicYear') return getAcademicYearStart();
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

export function AttendanceRateFilter({ filter, onChange }) {
  return (
    <ChipGroup
      isFilter
      options={PERIOD_OPTIONS}
      value={filter.period}
      onChange={(period) => onChange({ ...filter, period })}
      leading={
        <PickerChip
          title={attendanceStrings.role}
          allLabel={commonStrings.groups.everyone}
          options={ROLE_OPTIONS}
          value={filter.role}
          onChange={(role) => onChange({ ...filter, role })}
        />
      }
    />
  );
}
