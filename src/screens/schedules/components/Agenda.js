import { EmptyDayRow } from './EmptyDayRow';
import { ScheduleEntryRow } from './ScheduleEntryRow';
import { Banner } from '../../../components/Banner';
import { Column } from '../../../components/Layout';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { KIND_COLORS, listRotations, listTimedEntries } from '../scheduleEntries';
import { formatDayHeading } from '../scheduleFormats';

/** The rotations of `dates`, then a list for each date. `action` stands beside the first heading. */
export function Agenda({ entries, dates, now, action }) {
  return (
    <>
      {listRotations(entries, dates).map((rotation) => (
        <Banner
          key={rotation.id}
          tone={KIND_COLORS.rotation}
          icon="sync-outline"
          message={joinDetails(rotation.title, rotation.location)}
          detail={formatDateRange(rotation.startDate, rotation.endDate)}
        />
      ))}
      {dates.map((date, index) => (
        <DayList
          key={date}
          entries={entries}
          date={date}
          now={now}
          action={index === 0 && action}
        />
      ))}
    </>
  );
}

function DayList({ entries, date, now, action }) {
  const timedEntries = listTimedEntries(entries, date);

  return (
    <Column testID={`day-${date}`}>
      <SectionHeader title={formatDayHeading(date)} action={action} />
      <RowGroup>
        {timedEntries.map((entry) => (
          <ScheduleEntryRow key={entry.id} entry={entry} date={date} now={now} />
        ))}
        {timedEntries.length === 0 && (
          <EmptyDayRow isOnRotation={listRotations(entries, [date]).length > 0} />
        )}
      </RowGroup>
    </Column>
  );
}
