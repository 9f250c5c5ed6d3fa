export const messagesRouteNames = {
  threads: 'Threads',
  // Params: id
  thread: 'Thread',
  // Params: toIds?
  composeMessage: 'ComposeMessage',
  notifications: 'Notifications',
  notificationSettings: 'NotificationSettings',
  // Params: institutionCode, username
  forgotPassword: 'ForgotPassword',
};
