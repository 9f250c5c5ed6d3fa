import { OwnExportsScreen } from './OwnExportsScreen';
import { ProgramExportsScreen } from './ProgramExportsScreen';
import { TraineeSummaryScreen } from './TraineeSummaryScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';

export const reportsFeature = {
  routes: [
    { name: ROUTE_NAMES.ownExports, component: OwnExportsScreen },
    {
      name: ROUTE_NAMES.programExports,
      component: ProgramExportsScreen,
      requiredRole: USER_ROLES.admin,
    },
    { name: ROUTE_NAMES.traineeSummary, component: TraineeSummaryScreen },
  ],
};
