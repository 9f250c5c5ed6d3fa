export const logsRouteNames = {
  // Params: id
  procedureLog: 'ProcedureLog',
  // Params: id?
  procedureLogForm: 'ProcedureLogForm',
  // Params: id
  patientLog: 'PatientLog',
  // Params: id?
  patientLogForm: 'PatientLogForm',
  pendingLogs: 'PendingLogs',
  // Params: userId, displayName
  personLogs: 'PersonLogs',
  // Params: userId?, procedureTypeId?
  competencyReport: 'CompetencyReport',
  procedureTypes: 'ProcedureTypes',
  // Params: id?
  procedureTypeForm: 'ProcedureTypeForm',
  syncQueue: 'SyncQueue',
};
