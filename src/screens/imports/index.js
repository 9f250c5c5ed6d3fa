import { ImportFlow } from './ImportFlow';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';

export const importsFeature = {
  routes: [{ name: ROUTE_NAMES.imports, component: ImportFlow, requiredRole: USER_ROLES.admin }],
};
