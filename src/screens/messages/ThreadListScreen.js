import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { ThreadRow } from './components/ThreadRow';
import { Button } from '../../components/Button';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useSession } from '../../hooks/useSession';
import { messageStrings } from '../../i18n/messages';
import { getThreadsQuery } from '../../services/messagesApi';
import { buildOptions } from '../../utils/collections';

const FILTER_OPTIONS = buildOptions(messageStrings.filters);

export function ThreadListScreen({ navigation }) {
  const { isAdmin } = useSession();
  const [filter, setFilter] = useState('all');
  const isUnreadOnly = filter === 'unread';
  const query = useInfiniteQuery(getThreadsQuery(isUnreadOnly));
  const openComposeForm = () => navigation.navigate(ROUTE_NAMES.composeMessage);

  const emptyState = {
    icon: 'chatbubbles-outline',
    title: messageStrings.emptyTitle,
    message: isAdmin ? messageStrings.emptyAdminMessage : messageStrings.emptyMessage,
    action: isAdmin && { label: messageStrings.composeTitle, onPress: openComposeForm },
  };
  const unreadEmptyState = {
    icon: 'checkmark-done-outline',
    tone: 'success',
    title: messageStrings.noUnreadTitle,
    action: { label: messageStrings.showAll, onPress: () => setFilter('all') },
  };

  return (
    <Screen
      title={messageStrings.title}
      headerRight={
        isAdmin && (
          <Button
            isSmall
            variant="tonal"
            icon="create-outline"
            label={messageStrings.new}
            onPress={openComposeForm}
          />
        )
      }
      toolbar={<SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
    >
      <QueryList
        query={query}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={isUnreadOnly ? unreadEmptyState : emptyState}
      />
    </Screen>
  );
}
