import { USER_ROLES } from '../constants/roles';
import { VERIFICATION_STATUSES } from '../constants/verification';
import {
  getAttendanceHistoryQuery,
  getCmeCreditsQuery,
  getCmeTotalsQuery,
} from '../services/attendanceApi';
import { getManagedConferencesQuery } from '../services/conferencesApi';
import { getDutyWeeksQuery, getProgramViolationsQuery } from '../services/dutyHoursApi';
import { getOwnEvaluationsQuery, getProgramEvaluationsQuery } from '../services/evaluationsApi';
import { getLearningMaterialsQuery } from '../services/learningApi';
import { getProgramPendingLogsQuery } from '../services/logsApi';
import { getSubcompetenciesQuery } from '../services/milestonesApi';
import { getNotificationPreferencesQuery } from '../services/notificationsApi';
import { getOwnQuizAttemptsQuery, getQuizTotalsQuery } from '../services/quizzesApi';
import { getCalendarFeedQuery, getProgramScheduleQuery } from '../services/schedulesApi';
import { getTemplatesQuery } from '../services/templatesApi';
import { holdsRole } from '../utils/people';

function listHomeLinkQueries(user) {
  const roleQueries = holdsRole(user, USER_ROLES.trainee)
    ? [getOwnEvaluationsQuery('subject')]
    : [getOwnEvaluationsQuery('evaluator'), getCmeCreditsQuery(), getCmeTotalsQuery()];
  return [
    ...roleQueries,
    getAttendanceHistoryQuery(),
    getOwnQuizAttemptsQuery(),
    getNotificationPreferencesQuery(),
    getCalendarFeedQuery(),
  ];
}

function listAdminLinkQueries() {
  return [
    getProgramEvaluationsQuery({ queue: 'inbox' }),
    getProgramEvaluationsQuery({ queue: 'flagged' }),
    getProgramEvaluationsQuery({ queue: 'completed' }),
    getProgramViolationsQuery({ reviewed: false }),
    getDutyWeeksQuery({ status: VERIFICATION_STATUSES.pending }),
    getProgramEvaluationsQuery({ queue: 'outstanding' }),
    getProgramPendingLogsQuery(),
    getManagedConferencesQuery('held'),
    getManagedConferencesQuery('upcoming'),
    getTemplatesQuery(),
    getProgramScheduleQuery(),
    getLearningMaterialsQuery(),
    getQuizTotalsQuery(),
    getSubcompetenciesQuery(),
  ];
}

/**
 * Returns the queries of the screens that open from a tab or from Settings and that no feature's
 * `prefetchData` loads, each with the filter that its screen starts with.
 */
export function listLinkedScreenQueries(user) {
  const adminQueries = holdsRole(user, USER_ROLES.admin) ? listAdminLinkQueries() : [];
  return [...listHomeLinkQueries(user), ...adminQueries];
}
