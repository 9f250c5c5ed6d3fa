import { createContext, useContext } from 'react';

import { USER_ROLES } from '../constants/roles';
import { holdsRole } from '../utils/people';

// A context and not the store, so that a screen never renders without a user during sign-out.
export const SignedInUserContext = createContext(null);

/** Returns the signed-in user. Only for screens behind sign-in. */
export function useSession() {
  const user = useContext(SignedInUserContext);
  return {
    user,
    isAdmin: holdsRole(user, USER_ROLES.admin),
    isTrainee: holdsRole(user, USER_ROLES.trainee),
    isFaculty: holdsRole(user, USER_ROLES.faculty),
  };
}
