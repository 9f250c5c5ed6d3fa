import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { SendReminderButton } from '../../notifications/components/SendReminderButton';

/** The footer of a list of assigned tasks of `type`, which sends reminders and assigns more. */
export function AssignmentFooter({ type, canRemind, assignLabel, onAssign }) {
  const isCompact = useIsCompact();

  return (
    <Row gap="md" wrap>
      {canRemind && (
        <SendReminderButton
          type={type}
          fill={isCompact}
          variant="outlined"
          icon={!isCompact && 'notifications-outline'}
        />
      )}
      <Button fill icon={!isCompact && 'add'} label={assignLabel} onPress={onAssign} />
    </Row>
  );
}
