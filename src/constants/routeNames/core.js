export const coreRouteNames = {
  signIn: 'SignIn',
  // Params: institutionCode, username
  setupCode: 'SetupCode',
  tabs: 'Tabs',
  home: 'Home',
  logs: 'Logs',
  schedules: 'Schedules',
  admin: 'Admin',
  // Params: type?
  tasks: 'Tasks',
  accountSettings: 'AccountSettings',
  changePassword: 'ChangePassword',
  programSettings: 'ProgramSettings',
};
