import { VERIFICATION_STATUSES } from '../../../constants/verification';
import { useSession } from '../../../hooks/useSession';

export function useLogPermissions(log) {
  const { user, isAdmin, isFaculty } = useSession();
  const isOwner = log.userId === user.id;
  const isAdministered = isAdmin && !isOwner && log.programId === user.programId;
  const isSupervised = isFaculty && log.supervisorId === user.id;
  const isVerified = log.status === VERIFICATION_STATUSES.verified;

  return {
    isOwner,
    canEdit: isOwner && !isVerified,
    canReview: (isAdministered || isSupervised) && log.status === VERIFICATION_STATUSES.pending,
    canUnverify: isAdministered && isVerified,
  };
}
