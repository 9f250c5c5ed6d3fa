import { useController, useForm } from 'react-hook-form';

import { ReplyRecipient } from './ReplyRecipient';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { RADIUS, SPACE, TEXT_VARIANTS } from '../../../constants/designTokens';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../hooks/useServices';
import { useStyles } from '../../../hooks/useStyles';
import { messageStrings } from '../../../i18n/messages';
import { getErrorMessage } from '../../../services/errors';
import { cacheSentMessage, sendReply } from '../../../services/messagesApi';
import { buildTextRules } from '../../../utils/formRules';
import { useSendMessage } from '../hooks/useSendMessage';

// Beyond it the input scrolls, so that the conversation stays visible above the keyboard.
const MAX_INPUT_HEIGHT = 116;

export function ReplyForm({ thread, recipientId, onRecipientChange }) {
  const styles = useStyles(createStyles);
  const { queryClient } = useServices();

  const form = useForm({ defaultValues: { body: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'body',
    rules: buildTextRules(),
  });
  const hasText = field.value.trim() !== '';
  useLeaveGuard(hasText);

  const send = useSendMessage({
    sendRequest: (apiClient, request) => sendReply(apiClient, thread.id, request),
    isErrorShownInline: true,
    onSuccess(message, { body: sentText }) {
      cacheSentMessage(queryClient, message);
      // Text that was typed while the request was under way stays in the input.
      form.setValue('body', form.getValues('body').replace(sentText, ''));
    },
  });
  const sendFailure = send.error && messageStrings.formatSendFailure(getErrorMessage(send.error));

  return (
    <>
      <ReplyRecipient thread={thread} value={recipientId} onChange={onRecipientChange} />
      <TextField
        multiline
        scrollEnabled
        aria-label={messageStrings.reply}
        placeholder={messageStrings.replyPlaceholder}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message ?? sendFailure}
        style={styles.input}
        trailing={
          <Button
            isSmall
            label={messageStrings.send}
            disabled={!hasText}
            isBusy={send.isPending}
            onPress={form.handleSubmit(({ body }) => send.mutate({ body, toId: recipientId }))}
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
