export const VERIFICATION_STATUSES = {
  pending: 'pending',
  verified: 'verified',
  rejected: 'rejected',
};
