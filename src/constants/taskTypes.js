import { ROUTE_NAMES } from './routeNames';

/** By task type: its look, the route that opens it, and its field in Home's `counts`. */
export const TASK_TYPES = {
  evaluation: {
    icon: 'create-outline',
    tone: 'accent',
    routeName: ROUTE_NAMES.evaluation,
    countField: 'evaluationsToComplete',
  },
  signature: {
    icon: 'pencil',
    tone: 'violet',
    routeName: ROUTE_NAMES.evaluation,
    countField: 'evaluationsToSign',
  },
  quiz: {
    icon: 'help-circle-outline',
    tone: 'info',
    routeName: ROUTE_NAMES.quiz,
    countField: 'quizzes',
  },
  learning: {
    icon: 'book-outline',
    tone: 'success',
    routeName: ROUTE_NAMES.learningAssignment,
    countField: 'learningAssignments',
  },
  procedure: {
    icon: 'medkit-outline',
    tone: 'warning',
    routeName: ROUTE_NAMES.procedureLog,
    countField: 'proceduresPending',
  },
  patient_log: {
    icon: 'pulse-outline',
    tone: 'warning',
    routeName: ROUTE_NAMES.patientLog,
    countField: 'patientLogsToVerify',
  },
};

/** The counts on Home and the filters of the Task list. The API lists messages apart from tasks. */
export const TASK_FILTERS = {
  ...TASK_TYPES,
  message: { icon: 'mail-outline', tone: 'neutral', countField: 'unreadMessages' },
};
