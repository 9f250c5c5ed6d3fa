import { AssignByRotationScreen } from './AssignByRotationScreen';
import { AssignEvaluationsScreen } from './AssignEvaluationsScreen';
import { DirectorInboxScreen } from './DirectorInboxScreen';
import { EvaluationReviewScreen } from './EvaluationReviewScreen';
import { OutstandingEvaluationsScreen } from './OutstandingEvaluationsScreen';
import { PersonEvaluationsScreen } from './PersonEvaluationsScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';

const requiredRole = USER_ROLES.admin;

export const evaluationReviewFeature = {
  routes: [
    { name: ROUTE_NAMES.assignEvaluations, component: AssignEvaluationsScreen, requiredRole },
    { name: ROUTE_NAMES.assignByRotation, component: AssignByRotationScreen, requiredRole },
    {
      name: ROUTE_NAMES.outstandingEvaluations,
      component: OutstandingEvaluationsScreen,
      requiredRole,
    },
    { name: ROUTE_NAMES.directorInbox, component: DirectorInboxScreen, requiredRole },
    { name: ROUTE_NAMES.evaluationReview, component: EvaluationReviewScreen, requiredRole },
    { name: ROUTE_NAMES.personEvaluations, component: PersonEvaluationsScreen, requiredRole },
  ],
};
