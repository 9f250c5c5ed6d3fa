import { USER_ROLES } from '../../../constants/roles';
import { usePeopleOptions } from '../../../hooks/usePeopleOptions';
import { useSession } from '../../../hooks/useSession';

export function useSupervisorOptions() {
  const { user } = useSession();
  return usePeopleOptions({
    role: USER_ROLES.faculty,
    includesInstitution: true,
    excludedId: user.id,
  });
}
