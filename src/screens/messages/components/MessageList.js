import dayjs from 'dayjs';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { Skeleton } from '../../../components/Skeleton';
import { SPACE } from '../../../constants/designTokens';
import { formatRelativeDate } from '../../../utils/dates';

/** Opens at the newest message, and loads older ones as the user scrolls up. */
export function MessageList({ query, renderMessage }) {
  const messages = query.data;

  function renderCell({ item: message, index }) {
    const previousMessage = messages[index + 1];
    const startsDay =
      !previousMessage || !dayjs(message.sentAt).isSame(previousMessage.sentAt, 'day');

    return (
      <Column style={styles.cell}>
        {startsDay && (
          <AppText role="heading" variant="overline" color="textMuted" isCentered>
            {formatRelativeDate(message.sentAt)}
          </AppText>
        )}
        {renderMessage(message)}
      </Column>
    );
  }

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlatList
      inverted
      data={messages}
      renderItem={renderCell}
      onEndReached={loadOlderMessages}
      ListFooterComponent={query.isFetchingNextPage ? <Skeleton count={1} /> : null}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so a short conversation starts under the header.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACE.lg },
  cell: { paddingBottom: SPACE.md },
});
