import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { FieldError } from '../../../components/FieldFrame';
import { Notice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { reminderStrings } from '../../../i18n/notifications';
import { getErrorMessage } from '../../../services/errors';
import { sendReminders } from '../../../services/notificationsApi';
import { buildOptions } from '../../../utils/collections';
import { joinDetails } from '../../../utils/text';

const AUDIENCE_OPTIONS = buildOptions(reminderStrings.audiences);

/** Reminds people of their outstanding tasks of `type`. The other props go to the button. */
export function SendReminderButton({ type, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        icon="notifications-outline"
        label={reminderStrings.remind}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && <ReminderSheet type={type} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function formatResult({ remindedCount, skippedCount }) {
  if (remindedCount === 0) return null;
  return joinDetails(
    reminderStrings.formatSent(remindedCount),
    skippedCount > 0 && reminderStrings.formatSkipped(skippedCount),
  );
}

function ReminderSheet({ type, onClose }) {
  const [audience, setAudience] = useState('outstanding');
  const send = useServerMutation({
    sendRequest: sendReminders,
    successMessage: formatResult,
    isErrorShownInline: true,
    onSuccess({ remindedCount }) {
      if (remindedCount > 0) onClose();
    },
  });

  function changeAudience(newAudience) {
    send.reset();
    setAudience(newAudience);
  }

  return (
    <BottomSheet
      title={reminderStrings.send}
      onClose={onClose}
      footer={
        <Button
          label={reminderStrings.confirm}
          isBusy={send.isPending}
          onPress={() => send.mutate({ type, isOverdueOnly: audience === 'overdue' })}
        />
      }
    >
      <ScrollBody gap="lg">
        <AppText color="textSecondary">{reminderStrings.explanation}</AppText>
        <ChoiceGroup
          isStacked
          label={reminderStrings.audience}
          options={AUDIENCE_OPTIONS}
          value={audience}
          onChange={changeAudience}
        />
        {send.data?.remindedCount === 0 && (
          <Notice
            tone="info"
            icon="information-circle"
            title={reminderStrings.nobodyTitle}
            message={
              send.data.skippedCount > 0
                ? reminderStrings.allSkippedMessage
                : reminderStrings.nobodyMessages[audience]
            }
          />
        )}
        <FieldError message={send.error && getErrorMessage(send.error)} />
      </ScrollBody>
    </BottomSheet>
  );
}
