import { useInfiniteQuery } from '@tanstack/react-query';

import { DateTile } from './components/DateTile';
import { formatAttendanceMethod } from './conferenceFormats';
import { Button } from '../../components/Button';
import { LinkRow } from '../../components/LinkRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import {
  attendanceStrings,
  checkInStrings,
  cmeStrings,
  conferenceStrings,
} from '../../i18n/conferences';
import { getAttendanceHistoryQuery } from '../../services/attendanceApi';
import { formatMonth } from '../../utils/dates';

function renderAttendance(attendance) {
  const { sessionId, conferenceTitle, conferenceStart, isConferenceCancelled } = attendance;

  return (
    <LinkRow
      leading={
        <DateTile date={conferenceStart} tone={isConferenceCancelled ? 'neutral' : 'success'} />
      }
      title={conferenceTitle}
      subtitle={
        isConferenceCancelled ? conferenceStrings.cancelled : formatAttendanceMethod(attendance)
      }
      routeName={ROUTE_NAMES.conference}
      params={{ id: sessionId }}
    />
  );
}

export function AttendanceHistoryScreen({ navigation, route }) {
  const { userId, userName } = route.params ?? {};
  const query = useInfiniteQuery(getAttendanceHistoryQuery(userId));
  const isOwnHistory = !userId;
  const scanAction = {
    label: checkInStrings.scan,
    onPress: () => navigation.navigate(ROUTE_NAMES.checkIn),
  };
  const openCmeHistory = () => navigation.navigate(ROUTE_NAMES.cmeHistory, { userId, userName });

  return (
    <Screen
      eyebrow={userName}
      title={attendanceStrings.title}
      headerRight={
        !isOwnHistory && (
          <Button variant="text" label={cmeStrings.shortTitle} onPress={openCmeHistory} />
        )
      }
    >
      <QueryList
        query={query}
        hasMinorSections
        getSectionTitle={(attendance) => formatMonth(attendance.conferenceStart)}
        renderItem={renderAttendance}
        empty={{
          icon: 'checkbox-outline',
          title: attendanceStrings.emptyTitle,
          message: attendanceStrings.emptyMessage,
          action: isOwnHistory && scanAction,
        }}
      />
    </Screen>
  );
}
