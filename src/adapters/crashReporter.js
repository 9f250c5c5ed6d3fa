export function createCrashReporter() {
  return { setUserId() {}, recordError() {} };
}
