import { filterBySearch, joinDetails } from './text';

/** Orders logs as the server does: by date, then by creation, newest first. */
export function compareLogs(first, second) {
  return (
    Date.parse(second.date) - Date.parse(first.date) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

export function getLogTitle(log) {
  return log.procedureType ?? log.diagnosis;
}

/** The verifier's correction replaces the logged role. */
export function getCountedRole(log) {
  return log.verifiedRole ?? log.role;
}

/** Applies the list endpoints' filter on the phone. A null value matches every log. */
export function filterLogs(logs, { search, role, ...expectedFields }) {
  const hasExpectedFields = (log) =>
    Object.entries(expectedFields).every(([name, value]) => !value || log[name] === value);

  return filterBySearch(
    logs.filter((log) => hasExpectedFields(log) && (!role || getCountedRole(log) === role)),
    search,
    (log) => joinDetails(getLogTitle(log), log.notes, log.supervisorName),
  );
}
