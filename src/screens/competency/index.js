import { CompetencyReportScreen } from './CompetencyReportScreen';
import { ProcedureTypeFormScreen } from './ProcedureTypeFormScreen';
import { ProcedureTypesScreen } from './ProcedureTypesScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { getCompetencyReportsQuery } from '../../services/competencyApi';
import { holdsRole } from '../../utils/people';

const requiredRole = USER_ROLES.admin;

export const competencyFeature = {
  routes: [
    { name: ROUTE_NAMES.competencyReport, component: CompetencyReportScreen },
    { name: ROUTE_NAMES.procedureTypes, component: ProcedureTypesScreen, requiredRole },
    { name: ROUTE_NAMES.procedureTypeForm, component: ProcedureTypeFormScreen, requiredRole },
  ],

  prefetchData({ queryClient }, user) {
    if (holdsRole(user, USER_ROLES.trainee))
      queryClient.prefetchQuery(getCompetencyReportsQuery(user.id));
  },
};
