import { PatientLogFormScreen } from './PatientLogFormScreen';
import { PatientLogScreen } from './PatientLogScreen';
import { PendingLogsScreen } from './PendingLogsScreen';
import { PersonLogsScreen } from './PersonLogsScreen';
import { ProcedureLogFormScreen } from './ProcedureLogFormScreen';
import { ProcedureLogScreen } from './ProcedureLogScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { getProcedureTypesQuery } from '../../services/competencyApi';
import { LOG_RESOURCES } from '../../services/logsApi';
import { getSyncedListQuery } from '../../services/syncApi';

const requiredRole = USER_ROLES.admin;

export const logsFeature = {
  routes: [
    { name: ROUTE_NAMES.procedureLog, component: ProcedureLogScreen },
    { name: ROUTE_NAMES.procedureLogForm, component: ProcedureLogFormScreen },
    { name: ROUTE_NAMES.patientLog, component: PatientLogScreen },
    { name: ROUTE_NAMES.patientLogForm, component: PatientLogFormScreen },
    { name: ROUTE_NAMES.pendingLogs, component: PendingLogsScreen, requiredRole },
    { name: ROUTE_NAMES.personLogs, component: PersonLogsScreen, requiredRole },
  ],

  prefetchData({ queryClient }) {
    queryClient.prefetchQuery(getProcedureTypesQuery());
    LOG_RESOURCES.forEach((resource) =>
      queryClient.prefetchInfiniteQuery(getSyncedListQuery(resource)),
    );
  },
};
