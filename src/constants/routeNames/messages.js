export const messagesRouteNames = {
  threads: 'Threads',
  notifications: 'Notifications',
  notificationSettings: 'NotificationSettings',
  // Params: institutionCode, username
  forgotPassword: 'ForgotPassword',
};
