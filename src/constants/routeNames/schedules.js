export const schedulesRouteNames = {
  // Params: id
  conference: 'Conference',
  // Params: conferenceId?
  checkIn: 'CheckIn',
  attendanceHistory: 'AttendanceHistory',
  cmeHistory: 'CmeHistory',
  programConferences: 'ProgramConferences',
  programSchedule: 'ProgramSchedule',
  programAttendance: 'ProgramAttendance',
};
