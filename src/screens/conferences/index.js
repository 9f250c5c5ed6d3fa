import { AttendanceHistoryScreen } from './AttendanceHistoryScreen';
import { CheckInScreen } from './CheckInScreen';
import { CmeHistoryScreen } from './CmeHistoryScreen';
import { ConferenceAttendanceScreen } from './ConferenceAttendanceScreen';
import { ConferenceCodeScreen } from './ConferenceCodeScreen';
import { ConferenceFormScreen } from './ConferenceFormScreen';
import { ConferenceScreen } from './ConferenceScreen';
import { ProgramAttendanceScreen } from './ProgramAttendanceScreen';
import { ProgramConferencesScreen } from './ProgramConferencesScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { prefetchUpcomingConferences } from '../../services/conferencesApi';

const requiredRole = USER_ROLES.admin;

export const conferencesFeature = {
  routes: [
    { name: ROUTE_NAMES.conference, component: ConferenceScreen },
    { name: ROUTE_NAMES.checkIn, component: CheckInScreen },
    { name: ROUTE_NAMES.attendanceHistory, component: AttendanceHistoryScreen },
    { name: ROUTE_NAMES.cmeHistory, component: CmeHistoryScreen },
    { name: ROUTE_NAMES.programConferences, component: ProgramConferencesScreen, requiredRole },
    { name: ROUTE_NAMES.conferenceForm, component: ConferenceFormScreen, requiredRole },
    { name: ROUTE_NAMES.conferenceCode, component: ConferenceCodeScreen, requiredRole },
    { name: ROUTE_NAMES.conferenceAttendance, component: ConferenceAttendanceScreen, requiredRole },
    { name: ROUTE_NAMES.programAttendance, component: ProgramAttendanceScreen, requiredRole },
  ],

  prefetchData({ queryClient }) {
    prefetchUpcomingConferences(queryClient);
  },
};
