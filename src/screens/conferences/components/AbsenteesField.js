import { PickerField } from '../../../components/PickerField';
import { usePeopleOptions } from '../../../hooks/usePeopleOptions';
import { useSession } from '../../../hooks/useSession';
import { attendanceStrings } from '../../../i18n/conferences';

/** Picks several people of the institution, other than the user, who are not among `attendees`. */
export function AbsenteesField({ attendees, ...fieldProps }) {
  const { user } = useSession();
  const people = usePeopleOptions({ includesInstitution: true, excludedId: user.id });
  const attendeeIds = new Set(attendees.map((attendance) => attendance.userId));
  const isAbsent = (userId) => !attendeeIds.has(userId);

  const groups = people.groups
    .map((group) => ({ ...group, values: group.values.filter(isAbsent) }))
    .filter((group) => group.values.length > 0);

  return (
    <PickerField
      isMultiple
      icon="person-add-outline"
      label={attendanceStrings.addPeople}
      query={people.query}
      options={people.options.filter((option) => isAbsent(option.value))}
      groups={groups}
      emptyMessage={attendanceStrings.everyoneAdded}
      {...fieldProps}
    />
  );
}
