import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { PickerChip } from '../../../components/PickerField';
import { messageStrings } from '../../../i18n/messages';

/** In a thread to a group, its author chooses who gets a reply, and a recipient is told who does. */
export function ReplyRecipient({ thread: { recipientCount, correspondents }, value, onChange }) {
  if (recipientCount === 1) return null;

  if (correspondents.length === 1) {
    return (
      <Row gap="xs">
        <Icon name="lock-closed-outline" size={14} />
        <AppText variant="caption" color="textMuted">
          {messageStrings.formatPrivacyNote(correspondents[0].displayName)}
        </AppText>
      </Row>
    );
  }

  const options = correspondents
    .filter(({ id, isActive }) => isActive || id === value)
    .map(({ id, displayName }) => ({
      value: id,
      label: displayName,
      hasAvatar: true,
    }));
  return (
    <Row wrap>
      <AppText variant="label" color="textSecondary">
        {messageStrings.replyRecipient}
      </AppText>
      <PickerChip
        title={messageStrings.replyRecipient}
        allLabel={messageStrings.everyone}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Row>
  );
}
