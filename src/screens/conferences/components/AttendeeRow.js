import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { attendanceStrings } from '../../../i18n/conferences';
import { ATTENDANCE_RESOURCES, removeAttendance } from '../../../services/attendanceApi';
import { formatAttendanceMethod } from '../conferenceFormats';

export function AttendeeRow({ attendance }) {
  const { requestConfirmation } = useFeedback();
  const { userName } = attendance;
  const removal = useServerMutation({
    sendRequest: removeAttendance,
    resources: ATTENDANCE_RESOURCES,
    successMessage: attendanceStrings.removed,
  });

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: attendanceStrings.formatRemoveTitle(userName),
      message: attendanceStrings.removeMessage,
      confirmLabel: attendanceStrings.remove,
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(attendance);
  }

  return (
    <ListRow
      leading={<Avatar name={userName} />}
      title={userName}
      subtitle={formatAttendanceMethod(attendance)}
      trailing={
        <IconButton
          isPlain
          icon="remove-circle-outline"
          color="textMuted"
          label={attendanceStrings.formatRemove(userName)}
          disabled={removal.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
