import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';
import { InboxRow } from '../../../components/InboxRow';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useSession } from '../../../hooks/useSession';
import { messageStrings } from '../../../i18n/messages';
import { formatTimeOrDate } from '../../../utils/dates';
import { formatShortName } from '../../../utils/people';

export function ThreadRow({ thread }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { correspondentName, recipientCount, unreadCount, lastSentAt } = thread;
  const isGroupAuthor = thread.authorId === user.id && recipientCount > 1;

  function formatPreview() {
    const text = thread.lastBodyPreview.replace(/\s+/g, ' ');
    if (thread.lastFromId === user.id)
      return messageStrings.formatPreview(messageStrings.you, text);
    if (!isGroupAuthor) return text;
    return messageStrings.formatPreview(formatShortName(thread.lastFromName), text);
  }

  return (
    <InboxRow
      leading={
        isGroupAuthor ? <IconTile icon="people-outline" /> : <Avatar name={correspondentName} />
      }
      title={thread.subject}
      subtitle={isGroupAuthor ? messageStrings.formatGroupSize(recipientCount) : correspondentName}
      preview={formatPreview()}
      time={formatTimeOrDate(lastSentAt)}
      unreadLabel={unreadCount > 0 && messageStrings.formatUnreadCount(unreadCount)}
      onPress={() => navigation.navigate(ROUTE_NAMES.thread, { id: thread.id })}
    />
  );
}
