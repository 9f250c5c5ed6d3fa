import { useInfiniteQuery } from '@tanstack/react-query';

import { QueryList } from '../../../components/QueryList';
import { getThreadsQuery } from '../../../services/messagesApi';
import { ThreadRow } from '../../messages/components/ThreadRow';

function renderThread(thread) {
  return <ThreadRow thread={thread} />;
}

/** Threads as tasks: open while they have unread messages. The other props go to `QueryList`. */
export function MessageTaskList({ status, ...listProps }) {
  const isUnreadOnly = status === 'open';
  const query = useInfiniteQuery(getThreadsQuery(isUnreadOnly));
  const threads = query.data?.filter((thread) => isUnreadOnly || thread.unreadCount === 0);

  return <QueryList query={query} items={threads} renderItem={renderThread} {...listProps} />;
}
