import { FeedbackRequestsScreen } from './FeedbackRequestsScreen';
import { RequestFeedbackScreen } from './RequestFeedbackScreen';
import { StartFeedbackScreen } from './StartFeedbackScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { getFeedbackContactsQuery, getOnDemandTemplatesQuery } from '../../services/feedbackApi';

const requiredRole = USER_ROLES.trainee;

export const feedbackFeature = {
  routes: [
    { name: ROUTE_NAMES.startFeedback, component: StartFeedbackScreen },
    { name: ROUTE_NAMES.requestFeedback, component: RequestFeedbackScreen, requiredRole },
    { name: ROUTE_NAMES.feedbackRequests, component: FeedbackRequestsScreen, requiredRole },
  ],

  async prefetchData({ queryClient }, user) {
    const contactsQuery = getFeedbackContactsQuery();
    await queryClient.prefetchQuery(contactsQuery);

    const people = [user, ...(queryClient.getQueryData(contactsQuery.queryKey) ?? [])];
    for (const programId of new Set(people.map((person) => person.programId))) {
      queryClient.prefetchQuery(getOnDemandTemplatesQuery(programId));
    }
  },
};
