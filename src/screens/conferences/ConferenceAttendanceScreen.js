import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { AbsenteesField } from './components/AbsenteesField';
import { CancelledNotice } from './components/AttendanceStatus';
import { AttendeeRow } from './components/AttendeeRow';
import { RateBar } from './components/RateBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ControlledField } from '../../components/ControlledField';
import { IconButton } from '../../components/IconButton';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useListedRecordQuery } from '../../hooks/useListedRecordQuery';
import { useServerMutation } from '../../hooks/useServerMutation';
import { attendanceStrings, programConferenceStrings } from '../../i18n/conferences';
import {
  ATTENDANCE_RESOURCES,
  getConferenceAttendanceQuery,
  recordAttendance,
} from '../../services/attendanceApi';
import { getManagedConferenceQuery } from '../../services/conferencesApi';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function ConferenceAttendanceScreen({ navigation, route }) {
  const { id } = route.params;
  const conferenceQuery = useListedRecordQuery(getManagedConferenceQuery(id));
  const attendeesQuery = useQuery(getConferenceAttendanceQuery(id));
  const refetchQueries = () => Promise.all([attendeesQuery.refetch(), conferenceQuery.refetch()]);
  const conference = conferenceQuery.data;
  const attendees = attendeesQuery.data;
  const canRecord = attendees !== undefined && !conference?.isCancelled;

  const form = useForm({ defaultValues: { userIds: [] } });
  useLeaveGuard(form.formState.isDirty);
  const recording = useServerMutation({
    sendRequest: (apiClient, { userIds }) => recordAttendance(apiClient, id, userIds),
    resources: ATTENDANCE_RESOURCES,
    form,
    successMessage: ({ items }) => attendanceStrings.formatRecorded(items.length),
    onSuccess: () => form.reset(),
  });

  const header = (
    <>
      {conference?.expectedTraineeCount > 0 && <RateCard conference={conference} />}
      {conference?.isCancelled && <CancelledNotice />}
    </>
  );
  const peopleField = (
    <ControlledField
      control={form.control}
      name="userIds"
      rules={{ required: attendanceStrings.peopleRequired }}
      component={AbsenteesField}
      attendees={attendees}
    />
  );

  return (
    <Screen
      eyebrow={conference && joinDetails(attendanceStrings.title, formatDateTime(conference.start))}
      title={conference?.title ?? attendanceStrings.title}
      toolbar={canRecord && peopleField}
      headerRight={
        canRecord && (
          <IconButton
            icon="qr-code-outline"
            label={programConferenceStrings.code}
            onPress={() => navigation.navigate(ROUTE_NAMES.conferenceCode, { id })}
          />
        )
      }
      footer={
        canRecord && (
          <Button
            label={attendanceStrings.record}
            isBusy={recording.isPending}
            onPress={form.handleSubmit((values) => recording.mutate(values))}
          />
        )
      }
    >
      <QueryList
        query={{ ...attendeesQuery, refetch: refetchQueries }}
        header={header}
        getSectionTitle={() => programConferenceStrings.formatCheckedInCount(attendees.length)}
        renderItem={(attendance) => <AttendeeRow attendance={attendance} />}
        empty={{
          icon: 'people-outline',
          title: attendanceStrings.noAttendeesTitle,
          message: canRecord && attendanceStrings.noAttendeesMessage,
        }}
      />
    </Screen>
  );
}

function RateCard({ conference: { attendedTraineeCount, expectedTraineeCount } }) {
  return (
    <Card gap="xs">
      <AppText variant="bodyStrong">
        {attendanceStrings.formatTraineeCount(attendedTraineeCount, expectedTraineeCount)}
      </AppText>
      <RateBar
        attendedCount={attendedTraineeCount}
        expectedCount={expectedTraineeCount}
        label={attendanceStrings.traineeRate}
      />
    </Card>
  );
}
