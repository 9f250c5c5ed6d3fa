export const schedulesRouteNames = {
  calendarFeed: 'CalendarFeed',
  programSchedule: 'ProgramSchedule',
  // Params: entry (to edit) or date? (of a new entry)
  scheduleEntryForm: 'ScheduleEntryForm',
  rotations: 'Rotations',
  // Params: id
  conference: 'Conference',
  // Params: conferenceId?
  checkIn: 'CheckIn',
  // Params: userId?, userName?
  attendanceHistory: 'AttendanceHistory',
  // Params: userId?, userName?
  cmeHistory: 'CmeHistory',
  programConferences: 'ProgramConferences',
  // Params: conference? (to edit)
  conferenceForm: 'ConferenceForm',
  // Params: id
  conferenceCode: 'ConferenceCode',
  // Params: id
  conferenceAttendance: 'ConferenceAttendance',
  programAttendance: 'ProgramAttendance',
};
