export const verificationStrings = {
  statuses: { pending: 'Pending', verified: 'Verified', rejected: 'Rejected' },
  editableMessage: 'You can edit or delete it until it’s verified.',
  unsentTitle: 'Saved on this phone',
  unsentMessage: 'It will be sent as soon as the server can be reached.',
  importedTitle: 'Imported as verified',
  lockedMessage: 'It’s locked and can’t be changed.',
  rejectedHint: 'It won’t count unless you edit and resend it.',

  formatAwaiting: (name) => `Waiting for ${name ?? 'a program administrator'}`,
  formatVerifiedBy: (name, date) => `Verified by ${name} on ${date}`,
  formatRejectedBy: (name, date) => `Rejected by ${name} on ${date}`,
};
