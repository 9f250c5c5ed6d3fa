export const consoleCrashReporter = {
  setUserId: (userId) => console.info(`Crash reports: user id ${userId}`),
  recordError: (error) => console.warn('Crash report:', error),
};
