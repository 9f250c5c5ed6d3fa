export const dutyHoursRouteNames = {
  // Params: id
  dutyEntry: 'DutyEntry',
  // Params: id?, suggestion?
  dutyEntryForm: 'DutyEntryForm',
  suggestedHours: 'SuggestedHours',
  leavePeriods: 'LeavePeriods',
  // Params: id?
  leaveForm: 'LeaveForm',
  ownViolations: 'OwnViolations',
  // Params: id
  violation: 'Violation',
  violations: 'Violations',
  hourVerification: 'HourVerification',
  // Params: userId, until?
  personHours: 'PersonHours',
  dutyRules: 'DutyRules',
};
