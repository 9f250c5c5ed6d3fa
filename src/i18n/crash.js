export const crashStrings = {
  title: 'Something went wrong',
  message: 'Your drafts and unsent logs are safe on this phone.',
  recover: 'Try again',
};
