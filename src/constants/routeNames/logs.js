export const logsRouteNames = {
  // Params: id
  procedureLog: 'ProcedureLog',
  // Params: id
  patientLog: 'PatientLog',
  pendingLogs: 'PendingLogs',
  // Params: userId?
  competencyReport: 'CompetencyReport',
  procedureTypes: 'ProcedureTypes',
  syncQueue: 'SyncQueue',
};
