import { AdvanceYearScreen } from './AdvanceYearScreen';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { IssuedSetupCodeScreen } from './IssuedSetupCodeScreen';
import { PeopleScreen } from './PeopleScreen';
import { PersonFormScreen } from './PersonFormScreen';
import { PersonScreen } from './PersonScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { getMembersQuery } from '../../services/membersApi';
import { holdsRole } from '../../utils/people';

const requiredRole = USER_ROLES.admin;

export const peopleFeature = {
  routes: [
    { name: ROUTE_NAMES.people, component: PeopleScreen, requiredRole },
    { name: ROUTE_NAMES.person, component: PersonScreen, requiredRole },
    { name: ROUTE_NAMES.personForm, component: PersonFormScreen, requiredRole },
    { name: ROUTE_NAMES.issuedSetupCode, component: IssuedSetupCodeScreen, requiredRole },
    { name: ROUTE_NAMES.advanceYear, component: AdvanceYearScreen, requiredRole },
    { name: ROUTE_NAMES.changeEmail, component: ChangeEmailScreen },
  ],

  async prefetchData({ queryClient }, user) {
    if (holdsRole(user, requiredRole)) {
      await queryClient.prefetchInfiniteQuery(getMembersQuery({ isActive: true }));
    }
  },
};
