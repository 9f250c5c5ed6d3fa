/** Prints what a phone's screen reader would announce. */
export const browserScreenReader = {
  announceMessage: (message) => console.debug(`Announcement: ${message}`),
  focusView() {},
  getActionTimeoutMs: async (defaultTimeoutMs) => defaultTimeoutMs,
};
