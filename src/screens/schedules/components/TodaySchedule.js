import { useNavigation } from '@react-navigation/native';

import { EmptyDayRow } from './EmptyDayRow';
import { ScheduleEntryRow } from './ScheduleEntryRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { scheduleStrings } from '../../../i18n/schedules';
import { formatApiDate } from '../../../utils/dates';
import { ScannerLinkRow } from '../../conferences/components/ScannerLinkRow';
import { useHomeSchedule } from '../hooks/useHomeSchedule';
import { listRotations, listTimedEntries } from '../scheduleEntries';

export function TodaySchedule({ home }) {
  const navigation = useNavigation();
  const { entries, now } = useHomeSchedule(home);
  const today = formatApiDate(now);
  const todayEntries = [...listRotations(entries, [today]), ...listTimedEntries(entries, today)];
  const openSchedules = () => navigation.navigate(ROUTE_NAMES.schedules);

  return (
    <>
      <SectionHeader
        title={scheduleStrings.today}
        action={{ label: scheduleStrings.schedule, onPress: openSchedules }}
      />
      <RowGroup>
        {todayEntries.map((entry) => (
          <ScheduleEntryRow key={entry.id} entry={entry} date={today} now={now} />
        ))}
        {todayEntries.length === 0 && <EmptyDayRow />}
        <ScannerLinkRow />
      </RowGroup>
    </>
  );
}
