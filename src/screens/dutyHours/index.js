import { DutyEntryFormScreen } from './DutyEntryFormScreen';
import { DutyEntryScreen } from './DutyEntryScreen';
import { DutyRulesScreen } from './DutyRulesScreen';
import { HourVerificationScreen } from './HourVerificationScreen';
import { LeaveFormScreen } from './LeaveFormScreen';
import { LeavePeriodsScreen } from './LeavePeriodsScreen';
import { OwnViolationsScreen } from './OwnViolationsScreen';
import { PersonHoursScreen } from './PersonHoursScreen';
import { SuggestedHoursScreen } from './SuggestedHoursScreen';
import { ViolationScreen } from './ViolationScreen';
import { ViolationsScreen } from './ViolationsScreen';
import { RESOURCES } from '../../constants/resources';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import {
  getDutyEntriesQuery,
  getDutySummaryQuery,
  getOwnViolationsQuery,
} from '../../services/dutyHoursApi';
import { getSyncedListQuery } from '../../services/syncApi';
import { holdsRole } from '../../utils/people';

const requiredRole = USER_ROLES.admin;

export const dutyHoursFeature = {
  routes: [
    { name: ROUTE_NAMES.dutyEntry, component: DutyEntryScreen },
    { name: ROUTE_NAMES.dutyEntryForm, component: DutyEntryFormScreen },
    { name: ROUTE_NAMES.suggestedHours, component: SuggestedHoursScreen },
    { name: ROUTE_NAMES.leavePeriods, component: LeavePeriodsScreen },
    { name: ROUTE_NAMES.leaveForm, component: LeaveFormScreen },
    { name: ROUTE_NAMES.ownViolations, component: OwnViolationsScreen },
    { name: ROUTE_NAMES.violation, component: ViolationScreen },
    { name: ROUTE_NAMES.violations, component: ViolationsScreen, requiredRole },
    { name: ROUTE_NAMES.hourVerification, component: HourVerificationScreen, requiredRole },
    { name: ROUTE_NAMES.personHours, component: PersonHoursScreen, requiredRole },
    { name: ROUTE_NAMES.dutyRules, component: DutyRulesScreen, requiredRole },
  ],

  prefetchData({ queryClient }, user) {
    if (!holdsRole(user, USER_ROLES.trainee)) return;

    queryClient.prefetchInfiniteQuery(getDutyEntriesQuery());
    queryClient.prefetchInfiniteQuery(getSyncedListQuery(RESOURCES.leavePeriods));
    queryClient.prefetchInfiniteQuery(getOwnViolationsQuery());
    queryClient.prefetchQuery(getDutySummaryQuery());
  },
};
