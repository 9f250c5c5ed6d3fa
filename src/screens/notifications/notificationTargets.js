import { ROUTE_NAMES } from '../../constants/routeNames';

const ROUTE_NAMES_BY_CATEGORY = {
  evaluations: ROUTE_NAMES.evaluation,
  cme: ROUTE_NAMES.evaluation,
  procedures: ROUTE_NAMES.procedureLog,
  patient_logs: ROUTE_NAMES.patientLog,
  messages: ROUTE_NAMES.thread,
  pd_inbox: ROUTE_NAMES.evaluation,
  learning: ROUTE_NAMES.learningAssignment,
};

// The kinds that open another screen than the rest of their category.
const ROUTE_NAMES_BY_KIND = {
  violation_detected: ROUTE_NAMES.violation,
  quiz_assigned: ROUTE_NAMES.quiz,
  quiz_due: ROUTE_NAMES.quiz,
};

export function getTargetRoute({ category, kind, recordId }) {
  const name = ROUTE_NAMES_BY_KIND[kind] ?? ROUTE_NAMES_BY_CATEGORY[category];
  return { name, params: { id: recordId } };
}

export function isTargetRoute(notification, route) {
  const { name, params } = getTargetRoute(notification);
  return route?.name === name && route?.params?.id === params.id;
}
