export const dutyHoursRouteNames = {
  // Params: id?
  dutyEntryForm: 'DutyEntryForm',
  // Params: id?
  leaveForm: 'LeaveForm',
  violations: 'Violations',
  hourVerification: 'HourVerification',
  dutyRules: 'DutyRules',
};
