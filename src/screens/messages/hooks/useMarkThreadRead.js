import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { RESOURCES } from '../../../constants/resources';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useSession } from '../../../hooks/useSession';
import { markThreadRead } from '../../../services/messagesApi';

/** Marks `messages`, newest first, as read while the user can see them. */
export function useMarkThreadRead(messages) {
  const { user } = useSession();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOffline = useIsOffline();
  // If this fails, the messages stay unread, which needs no error message.
  const { mutate: markRead } = useServerMutation({
    sendRequest: markThreadRead,
    resources: [RESOURCES.messages, RESOURCES.notifications],
    isErrorShownInline: true,
  });

  const newestUnreadMessage = messages.find(
    ({ fromId, readBy }) => fromId !== user.id && !readBy.includes(user.id),
  );
  const canMarkRead = isScreenFocused && isAppFocused && !isOffline;

  useEffect(() => {
    if (newestUnreadMessage && canMarkRead) markRead(newestUnreadMessage);
  }, [canMarkRead, markRead, newestUnreadMessage]);
}
