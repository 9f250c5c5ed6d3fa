import { useState } from 'react';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldFrame';
import { PickerSheet } from '../../../components/PickerSheet';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { usePeopleOptions } from '../../../hooks/usePeopleOptions';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useSession } from '../../../hooks/useSession';
import { attendanceStrings } from '../../../i18n/conferences';
import { ATTENDANCE_RESOURCES, recordAttendance } from '../../../services/attendanceApi';
import { getErrorMessage } from '../../../services/errors';

/** Returns the `PickerSheet` props for the people, other than the user, whose id `isAbsent`. */
function useAbsenteeOptions(isAbsent) {
  const { user } = useSession();
  const { query, options, groups } = usePeopleOptions({
    includesInstitution: true,
    excludedId: user.id,
  });

  return {
    query,
    options: options.filter((option) => isAbsent(option.value)),
    groups: groups
      .map((group) => ({ ...group, values: group.values.filter(isAbsent) }))
      .filter((group) => group.values.length > 0),
  };
}

/** Records the attendance of people of the institution who are not among `attendees`. */
export function AddAttendeesButton({ conferenceId, attendees }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [chosenIds, setChosenIds] = useState([]);

  const attendeeIds = new Set(attendees.map((attendance) => attendance.userId));
  const isAbsent = (userId) => !attendeeIds.has(userId);
  const absenteeOptions = useAbsenteeOptions(isAbsent);
  // Someone who checks in while the sheet is open leaves the selection.
  const userIds = chosenIds.filter(isAbsent);
  useLeaveGuard(userIds.length > 0);

  const recording = useServerMutation({
    sendRequest: (apiClient) => recordAttendance(apiClient, conferenceId, userIds),
    resources: ATTENDANCE_RESOURCES,
    successMessage: ({ items }) => attendanceStrings.formatRecorded(items.length),
    isErrorShownInline: true,
    onSuccess() {
      setChosenIds([]);
      setIsSheetOpen(false);
    },
  });

  const sheetFooter = (
    <>
      <FieldError message={recording.error && getErrorMessage(recording.error)} />
      <Button
        label={attendanceStrings.formatRecord(userIds.length)}
        disabled={userIds.length === 0}
        isBusy={recording.isPending}
        onPress={() => recording.mutate()}
      />
    </>
  );

  return (
    <>
      <Button
        icon="person-add-outline"
        label={attendanceStrings.addPeople}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PickerSheet
          isMultiple
          title={attendanceStrings.addPeopleTitle}
          emptyMessage={attendanceStrings.everyoneAdded}
          footer={sheetFooter}
          value={userIds}
          onChange={setChosenIds}
          onClose={() => setIsSheetOpen(false)}
          {...absenteeOptions}
        />
      )}
    </>
  );
}
