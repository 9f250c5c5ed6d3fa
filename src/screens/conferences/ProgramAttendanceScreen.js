import { useState } from 'react';

import { AttendanceRateFilter } from './components/AttendanceRateFilter';
import { AttendanceRateList } from './components/AttendanceRateList';
import { ManagedConferenceList } from './components/ManagedConferenceList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { attendanceStrings, programConferenceStrings } from '../../i18n/conferences';
import { buildOptions } from '../../utils/collections';

const VIEW_OPTIONS = buildOptions(attendanceStrings.views);
const DEFAULT_RATE_FILTER = { role: USER_ROLES.trainee, period: null };

export function ProgramAttendanceScreen({ navigation }) {
  const [view, setView] = useState('held');
  const [rateFilter, setRateFilter] = useState(DEFAULT_RATE_FILTER);
  const newConferenceAction = {
    label: programConferenceStrings.newConference,
    onPress: () => navigation.navigate(ROUTE_NAMES.conferenceForm),
  };

  return (
    <Screen
      title={attendanceStrings.programTitle}
      toolbar={
        <>
          <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
          {view === 'people' && (
            <AttendanceRateFilter filter={rateFilter} onChange={setRateFilter} />
          )}
        </>
      }
    >
      {view === 'people' ? (
        <AttendanceRateList filter={rateFilter} onChangeFilter={setRateFilter} />
      ) : (
        <ManagedConferenceList
          key={view}
          period={view}
          routeName={ROUTE_NAMES.conferenceAttendance}
          emptyAction={newConferenceAction}
        />
      )}
    </Screen>
  );
}
