import { DocumentScreen } from './DocumentScreen';
import { PortfolioScreen } from './PortfolioScreen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import {
  getHandoutsQuery,
  getPortfolioQuery,
  getUpcomingHandoutsQuery,
} from '../../services/documentsApi';
import { storeQueryData } from '../../services/queryClient';

function joinIds(documents) {
  return documents?.map((document) => document.id).join();
}

/** One request fills the handout list of every upcoming conference. */
async function prefetchUpcomingHandouts({ queryClient, documentCache }, userId) {
  const conferences = await queryClient.fetchQuery(getUpcomingHandoutsQuery()).catch(() => null);
  if (!conferences) return;

  for (const { conferenceId, handouts } of conferences) {
    const query = getHandoutsQuery(conferenceId);
    const hasChanged = joinIds(queryClient.getQueryData(query.queryKey)) !== joinIds(handouts);
    if (hasChanged) storeQueryData(queryClient, query, handouts);
  }

  const documents = conferences.flatMap((conference) => conference.handouts);
  await documentCache.prefetchDocuments({ userId, group: 'handouts', documents });
}

export const documentsFeature = {
  routes: [
    { name: ROUTE_NAMES.portfolio, component: PortfolioScreen },
    { name: ROUTE_NAMES.document, component: DocumentScreen },
  ],

  prefetchData(services, user) {
    services.queryClient.prefetchInfiniteQuery(getPortfolioQuery(user.id));
    prefetchUpcomingHandouts(services, user.id);
  },
};
