import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ReplyRecipient } from './ReplyRecipient';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { RADIUS, SPACE, TEXT_VARIANTS } from '../../../constants/designTokens';
import { RESOURCES } from '../../../constants/resources';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useIdempotentMutation } from '../../../hooks/useIdempotentMutation';
import { useServices } from '../../../hooks/useServices';
import { useStyles } from '../../../hooks/useStyles';
import { messageStrings } from '../../../i18n/messages';
import { getErrorMessage } from '../../../services/errors';
import { cacheSentMessage, sendReply } from '../../../services/messagesApi';
import { buildTextRules } from '../../../utils/formRules';

// Beyond it the input scrolls, so that the conversation stays visible above the keyboard.
const MAX_INPUT_HEIGHT = 116;

/** `onRecipientChange` fixes the recipient, and with undefined lets it follow the thread again. */
export function ReplyForm({ thread, recipientId, onRecipientChange }) {
  const styles = useStyles(createStyles);
  const { queryClient } = useServices();

  const form = useForm({ defaultValues: { body: '', toId: recipientId } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'body',
    rules: buildTextRules(),
  });
  const hasText = field.value.trim() !== '';

  // The recipient is part of the draft, so that a private reply is never restored to everyone.
  const { setValue } = form;
  useEffect(() => setValue('toId', recipientId), [setValue, recipientId]);
  useFormDraft(form, hasText, ({ toId }) => onRecipientChange(toId));

  const sendMutation = useIdempotentMutation({
    sendRequest: (apiClient, request) => sendReply(apiClient, thread.id, request),
    resources: [RESOURCES.messages],
    isErrorShownInline: true,
    onSuccess(message, { body: sentText }) {
      cacheSentMessage(queryClient, message);
      // Text that was typed while the request was under way stays in the input.
      const remainingText = form.getValues('body').replace(sentText, '');
      setValue('body', remainingText);
      if (remainingText === '') onRecipientChange(undefined);
    },
  });
  const sendFailure =
    sendMutation.error && messageStrings.formatSendFailure(getErrorMessage(sendMutation.error));

  function changeText(text) {
    field.onChange(text);
    // A message that arrives while the user types must not change who gets the reply.
    onRecipientChange(recipientId);
  }

  return (
    <>
      <ReplyRecipient thread={thread} value={recipientId} onChange={onRecipientChange} />
      <TextField
        multiline
        scrollEnabled
        aria-label={messageStrings.reply}
        placeholder={messageStrings.replyPlaceholder}
        value={field.value}
        onChange={changeText}
        error={fieldState.error?.message ?? sendFailure}
        style={styles.input}
        trailing={
          <Button
            isSmall
            label={messageStrings.send}
            disabled={!hasText}
            isBusy={sendMutation.isPending}
            onPress={form.handleSubmit(({ body }) =>
              sendMutation.mutate({ body, toId: recipientId }),
            )}
            style={styles.sendButton}
          />
        }
      />
    </>
  );
}

const createStyles = ({ colors }) => ({
  input: {
    ...TEXT_VARIANTS.input,
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingVertical: SPACE.md,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  sendButton: { alignSelf: 'flex-end', margin: SPACE.xs, borderRadius: RADIUS.choice },
});
