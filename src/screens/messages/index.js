import { ComposeMessageScreen } from './ComposeMessageScreen';
import { ThreadListScreen } from './ThreadListScreen';
import { ThreadScreen } from './ThreadScreen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { getMessagesQuery, getThreadQuery, getThreadsQuery } from '../../services/messagesApi';

const PREFETCHED_THREAD_COUNT = 5;

function prefetchThread(queryClient, { id, lastSentAt }) {
  const messagesQuery = getMessagesQuery(id);
  const newestMessage = queryClient.getQueryData(messagesQuery.queryKey)?.pages[0].items[0];
  if (newestMessage?.sentAt === lastSentAt) return;

  queryClient.prefetchQuery(getThreadQuery(id));
  queryClient.prefetchInfiniteQuery(messagesQuery);
}

export const messagesFeature = {
  routes: [
    { name: ROUTE_NAMES.threads, component: ThreadListScreen },
    { name: ROUTE_NAMES.thread, component: ThreadScreen },
    {
      name: ROUTE_NAMES.composeMessage,
      component: ComposeMessageScreen,
      requiredRole: USER_ROLES.admin,
    },
  ],

  async prefetchData({ queryClient }) {
    const threadsQuery = getThreadsQuery();
    await queryClient.prefetchInfiniteQuery(threadsQuery);

    const threads = queryClient.getQueryData(threadsQuery.queryKey)?.pages[0].items ?? [];
    threads
      .slice(0, PREFETCHED_THREAD_COUNT)
      .forEach((thread) => prefetchThread(queryClient, thread));
  },
};
