import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { RADIUS, SPACE } from '../../../constants/designTokens';
import { useSession } from '../../../hooks/useSession';
import { useStyles } from '../../../hooks/useStyles';
import { messageStrings } from '../../../i18n/messages';
import { formatTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const AVATAR_SIZE = 34;

export function MessageBubble({ thread, message, onReply, onShowReceipts }) {
  const { user } = useSession();

  return message.fromId === user.id ? (
    <SentBubble thread={thread} message={message} onShowReceipts={onShowReceipts} />
  ) : (
    <ReceivedBubble thread={thread} message={message} onReply={onReply} />
  );
}

function ReceivedBubble({ thread, message, onReply }) {
  const styles = useStyles(createStyles);
  const isGroupAuthor = thread.correspondents.length > 1;
  const audience = message.isToEveryone
    ? messageStrings.formatGroupSize(thread.recipientCount)
    : messageStrings.toYouOnly;

  return (
    <Row align="flex-start" style={!isGroupAuthor && styles.receivedRow}>
      <Avatar name={message.fromName} size={AVATAR_SIZE} />
      <Column gap="xs" style={[styles.bubble, styles.receivedBubble]}>
        <AppText variant="captionStrong" color="textSecondary">
          {message.fromName}
        </AppText>
        <AppText selectable>{message.body}</AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(formatTime(message.sentAt), thread.recipientCount > 1 && audience)}
        </AppText>
      </Column>
      {isGroupAuthor && (
        <IconButton
          isPlain
          icon="arrow-undo-outline"
          color="textSecondary"
          label={messageStrings.formatReplyTo(message.fromName)}
          onPress={onReply}
        />
      )}
    </Row>
  );
}

function formatAudience({ correspondents }, { isToEveryone, toIds }) {
  if (correspondents.length === 1) return null;
  if (isToEveryone) return messageStrings.toEveryone;

  const recipient = correspondents.find((person) => person.id === toIds[0]);
  return messageStrings.formatRecipient(recipient.displayName);
}

function SentBubble({ thread, message, onShowReceipts }) {
  const styles = useStyles(createStyles);
  const { toIds, readBy } = message;
  const hasOneRecipient = toIds.length === 1;

  return (
    <Column gap="xs" style={[styles.bubble, styles.sentBubble]}>
      <AppText selectable>{message.body}</AppText>
      <AppText variant="caption" color="textSecondary">
        {joinDetails(
          formatTime(message.sentAt),
          formatAudience(thread, message),
          hasOneRecipient && readBy.length > 0 && messageStrings.read,
        )}
      </AppText>
      {!hasOneRecipient && (
        <Button
          variant="text"
          icon="checkmark-done"
          label={messageStrings.formatReadCount(readBy.length, toIds.length)}
          onPress={onShowReceipts}
          style={styles.receiptsButton}
        />
      )}
    </Column>
  );
}

const createStyles = ({ colors, tones }) => ({
  bubble: { flexShrink: 1, padding: SPACE.md, borderRadius: RADIUS.card },
  receivedRow: { marginRight: SPACE.xl },
  receivedBubble: {
    borderTopLeftRadius: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  sentBubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    borderTopRightRadius: SPACE.xs,
    backgroundColor: tones.accent.tint,
  },
  // The target keeps its full height without making the bubble taller.
  receiptsButton: { alignSelf: 'flex-start', marginVertical: -SPACE.sm },
});
