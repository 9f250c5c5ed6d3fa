import dayjs from 'dayjs';

import { CalendarFeedScreen } from './CalendarFeedScreen';
import { ProgramScheduleScreen } from './ProgramScheduleScreen';
import { RotationsScreen } from './RotationsScreen';
import { ScheduleEntryFormScreen } from './ScheduleEntryFormScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { getScheduleQuery } from '../../services/schedulesApi';

// Last week, and the weeks that the cache's 30 days reach.
const PREFETCHED_WEEK_OFFSETS = [-1, 0, 1, 2, 3, 4, 5];

const requiredRole = USER_ROLES.admin;

export const schedulesFeature = {
  routes: [
    { name: ROUTE_NAMES.calendarFeed, component: CalendarFeedScreen },
    { name: ROUTE_NAMES.programSchedule, component: ProgramScheduleScreen, requiredRole },
    { name: ROUTE_NAMES.scheduleEntryForm, component: ScheduleEntryFormScreen, requiredRole },
    { name: ROUTE_NAMES.rotations, component: RotationsScreen, requiredRole },
  ],

  prefetchData({ queryClient }) {
    for (const weekOffset of PREFETCHED_WEEK_OFFSETS) {
      queryClient.prefetchQuery(getScheduleQuery(dayjs().add(weekOffset, 'week')));
    }
  },
};
