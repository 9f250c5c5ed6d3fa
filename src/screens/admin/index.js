import { ProgramSettingsScreen } from './ProgramSettingsScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';

export const adminFeature = {
  routes: [
    {
      name: ROUTE_NAMES.programSettings,
      component: ProgramSettingsScreen,
      requiredRole: USER_ROLES.admin,
    },
  ],
};
