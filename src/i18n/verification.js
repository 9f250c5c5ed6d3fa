export const verificationStrings = {
  statuses: { pending: 'Pending', verified: 'Verified', rejected: 'Rejected' },
};
