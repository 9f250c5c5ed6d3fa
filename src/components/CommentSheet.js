import { useForm } from 'react-hook-form';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ControlledField } from './ControlledField';
import { FieldError } from './FieldFrame';
import { ScrollBody } from './ScrollBody';
import { TextField } from './TextField';
import { getErrorMessage } from '../services/errors';
import { buildTextRules } from '../utils/formRules';

/**
 * Asks for a comment or reason, and passes it to `mutation`, a `useServerMutation` with
 * `isErrorShownInline`. Keep it mounted: the text then survives closing the sheet by accident.
 * Without `requiredMessage`, the comment is optional.
 */
export function CommentSheet({
  isOpen,
  onClose,
  title,
  message,
  label,
  defaultComment = '',
  requiredMessage,
  confirmLabel,
  isDestructive = false,
  mutation,
}) {
  const { control, handleSubmit, reset } = useForm({ values: { comment: defaultComment } });
  if (!isOpen) return null;

  function sendComment({ comment }) {
    mutation.mutate(comment, {
      onSuccess() {
        reset();
        onClose();
      },
    });
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant={isDestructive ? 'destructive' : 'filled'}
          label={confirmLabel}
          isBusy={mutation.isPending}
          onPress={handleSubmit(sendComment)}
        />
      }
    >
      <ScrollBody>
        {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
        <ControlledField
          control={control}
          name="comment"
          rules={buildTextRules(requiredMessage)}
          component={TextField}
          label={label}
          multiline
          autoFocus={Boolean(requiredMessage)}
        />
        <FieldError message={mutation.error && getErrorMessage(mutation.error)} />
      </ScrollBody>
    </BottomSheet>
  );
}
