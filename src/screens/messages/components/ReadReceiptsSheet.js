import { Avatar } from '../../../components/Avatar';
import { BottomSheet } from '../../../components/BottomSheet';
import { ItemList } from '../../../components/ItemList';
import { ListRow } from '../../../components/ListRow';
import { messageStrings } from '../../../i18n/messages';

/** Lists the recipients of `message`, starting with those who have not read it. */
export function ReadReceiptsSheet({ thread, message, onClose }) {
  const recipients = thread.correspondents.filter((person) => message.toIds.includes(person.id));
  const hasRead = (person) => message.readBy.includes(person.id);

  return (
    <BottomSheet title={messageStrings.readReceiptsTitle} onClose={onClose}>
      <ItemList
        items={[...recipients.filter((person) => !hasRead(person)), ...recipients.filter(hasRead)]}
        hasMinorSections
        getSectionTitle={(person) =>
          hasRead(person) ? messageStrings.read : messageStrings.notRead
        }
        renderItem={({ displayName }) => (
          <ListRow leading={<Avatar name={displayName} />} title={displayName} />
        )}
      />
    </BottomSheet>
  );
}
