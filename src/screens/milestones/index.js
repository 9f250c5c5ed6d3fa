import { MilestonesScreen } from './MilestonesScreen';
import { MilestoneTrendScreen } from './MilestoneTrendScreen';
import { SubcompetencyFormScreen } from './SubcompetencyFormScreen';
import { SubcompetencyListScreen } from './SubcompetencyListScreen';
import { TraineeMilestonesScreen } from './TraineeMilestonesScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { getMilestoneReportQuery } from '../../services/milestonesApi';
import { holdsRole } from '../../utils/people';

const requiredRole = USER_ROLES.admin;

export const milestonesFeature = {
  routes: [
    { name: ROUTE_NAMES.milestones, component: MilestonesScreen },
    { name: ROUTE_NAMES.milestoneTrend, component: MilestoneTrendScreen },
    { name: ROUTE_NAMES.traineeMilestones, component: TraineeMilestonesScreen, requiredRole },
    { name: ROUTE_NAMES.subcompetencies, component: SubcompetencyListScreen, requiredRole },
    { name: ROUTE_NAMES.subcompetencyForm, component: SubcompetencyFormScreen, requiredRole },
  ],
  prefetchData({ queryClient }, user) {
    if (holdsRole(user, USER_ROLES.trainee))
      queryClient.prefetchQuery(getMilestoneReportQuery(user.id));
  },
};
