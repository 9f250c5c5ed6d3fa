import { useQuery } from '@tanstack/react-query';

import { AddAttendeesButton } from './components/AddAttendeesButton';
import { AttendeeRow } from './components/AttendeeRow';
import { CancelledNotice } from './components/CancelledNotice';
import { RateBar } from './components/RateBar';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useListedRecordQuery } from '../../hooks/useListedRecordQuery';
import { attendanceStrings, programConferenceStrings } from '../../i18n/conferences';
import { getConferenceAttendanceQuery } from '../../services/attendanceApi';
import { getManagedConferenceQuery } from '../../services/conferencesApi';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function ConferenceAttendanceScreen({ navigation, route }) {
  const { id } = route.params;
  const conferenceQuery = useListedRecordQuery(getManagedConferenceQuery(id));
  const attendeesQuery = useQuery(getConferenceAttendanceQuery(id));
  const refetchQueries = () => Promise.all([attendeesQuery.refetch(), conferenceQuery.refetch()]);
  const conference = conferenceQuery.data;
  const attendees = attendeesQuery.data;
  const canRecord = attendees !== undefined && !conference?.isCancelled;

  const header = (
    <>
      {conference?.expectedTraineeCount > 0 && <RateCard conference={conference} />}
      {conference?.isCancelled && <CancelledNotice />}
    </>
  );

  return (
    <Screen
      eyebrow={conference && joinDetails(attendanceStrings.title, formatDate(conference.start))}
      title={conference?.title ?? attendanceStrings.title}
      headerRight={
        canRecord && (
          <IconButton
            icon="qr-code-outline"
            label={programConferenceStrings.code}
            onPress={() => navigation.navigate(ROUTE_NAMES.conferenceCode, { id })}
          />
        )
      }
      footer={canRecord && <AddAttendeesButton conferenceId={id} attendees={attendees} />}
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
