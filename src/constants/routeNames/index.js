import { assessmentRouteNames } from './assessment';
import { coreRouteNames } from './core';
import { documentsRouteNames } from './documents';
import { dutyHoursRouteNames } from './dutyHours';
import { evaluationsRouteNames } from './evaluations';
import { logsRouteNames } from './logs';
import { messagesRouteNames } from './messages';
import { peopleRouteNames } from './people';
import { reportsRouteNames } from './reports';
import { schedulesRouteNames } from './schedules';

export const ROUTE_NAMES = {
  ...assessmentRouteNames,
  ...coreRouteNames,
  ...documentsRouteNames,
  ...dutyHoursRouteNames,
  ...evaluationsRouteNames,
  ...logsRouteNames,
  ...messagesRouteNames,
  ...peopleRouteNames,
  ...reportsRouteNames,
  ...schedulesRouteNames,
};
