import { RESOURCES } from './resources';
import { ROUTE_NAMES } from './routeNames';

export const PROCEDURE_LOG = {
  resource: RESOURCES.procedureLogs,
  icon: 'medkit-outline',
  tone: 'accent',
  routeName: ROUTE_NAMES.procedureLog,
  formRouteName: ROUTE_NAMES.procedureLogForm,
};

export const PATIENT_LOG = {
  resource: RESOURCES.patientLogs,
  icon: 'pulse-outline',
  tone: 'violet',
  routeName: ROUTE_NAMES.patientLog,
  formRouteName: ROUTE_NAMES.patientLogForm,
};

/** By the API's `LogType`, which is also the type of the log's verification task. */
export const LOG_TYPES = { procedure: PROCEDURE_LOG, patient_log: PATIENT_LOG };
