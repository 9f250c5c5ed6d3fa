import { holdsRole } from '../utils/people';

/** A route that the user may not open is not registered at all, so nothing can navigate to it. */
export function filterPermittedRoutes(routes, user) {
  return routes.filter(({ requiredRole }) => !requiredRole || holdsRole(user, requiredRole));
}
