import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { MessageBubble } from './components/MessageBubble';
import { MessageList } from './components/MessageList';
import { ReadReceiptsSheet } from './components/ReadReceiptsSheet';
import { ReplyForm } from './components/ReplyForm';
import { useMarkThreadRead } from './hooks/useMarkThreadRead';
import { Notice } from '../../components/Notice';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { RefetchErrorBanner, hasRefetchError } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/useSession';
import { messageStrings } from '../../i18n/messages';
import { getMessagesQuery, getThreadQuery } from '../../services/messagesApi';

export function ThreadScreen({ route }) {
  const threadQuery = useQuery(getThreadQuery(route.params.id));
  const messagesQuery = useInfiniteQuery(getMessagesQuery(route.params.id));

  const unloadedQuery = [threadQuery, messagesQuery].find((query) => !query.data);
  if (!unloadedQuery) {
    return (
      <Conversation key={route.params.id} thread={threadQuery.data} messagesQuery={messagesQuery} />
    );
  }

  const refetch = () => Promise.all([threadQuery.refetch(), messagesQuery.refetch()]);
  return (
    <QueryFallbackScreen title={messageStrings.threadTitle} query={{ ...unloadedQuery, refetch }} />
  );
}

/** A private exchange stays private unless the author chooses otherwise. Null is everyone. */
function getDefaultRecipientId({ isToEveryone, fromId, toIds }, userId) {
  if (fromId !== userId) return fromId;
  return isToEveryone ? null : toIds[0];
}

function Conversation({ thread, messagesQuery }) {
  const { user } = useSession();
  const { correspondents } = thread;
  const messages = messagesQuery.data;
  const [chosenRecipientId, setChosenRecipientId] = useState();
  const recipientId =
    chosenRecipientId === undefined
      ? getDefaultRecipientId(messages[0], user.id)
      : chosenRecipientId;
  const [receiptsMessageId, setReceiptsMessageId] = useState(null);
  const receiptsMessage = messages.find((message) => message.id === receiptsMessageId);
  useMarkThreadRead(messages);

  const footer = correspondents.some((person) => person.isActive) ? (
    <ReplyForm thread={thread} recipientId={recipientId} onRecipientChange={setChosenRecipientId} />
  ) : (
    <Notice
      icon="lock-closed"
      title={messageStrings.closedTitle}
      message={messageStrings.closedMessage}
    />
  );

  return (
    <Screen
      title={thread.subject}
      eyebrow={
        correspondents.length > 1
          ? messageStrings.formatGroupSize(correspondents.length)
          : correspondents[0].displayName
      }
      toolbar={hasRefetchError(messagesQuery) && <RefetchErrorBanner query={messagesQuery} />}
      footer={footer}
    >
      <MessageList
        query={messagesQuery}
        renderMessage={(message) => (
          <MessageBubble
            thread={thread}
            message={message}
            onReply={() => setChosenRecipientId(message.fromId)}
            onShowReceipts={() => setReceiptsMessageId(message.id)}
          />
        )}
      />
      {receiptsMessage && (
        <ReadReceiptsSheet
          thread={thread}
          message={receiptsMessage}
          onClose={() => setReceiptsMessageId(null)}
        />
      )}
    </Screen>
  );
}
