import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { PeopleField } from '../../components/PeopleField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TextField } from '../../components/TextField';
import { RESOURCES } from '../../constants/resources';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useIdempotentMutation } from '../../hooks/useIdempotentMutation';
import { useNextField } from '../../hooks/useNextField';
import { useSession } from '../../hooks/useSession';
import { messageStrings } from '../../i18n/messages';
import { createThread } from '../../services/messagesApi';
import { buildNameRules, buildTextRules } from '../../utils/formRules';

export function ComposeMessageScreen({ route }) {
  const { user } = useSession();
  const form = useForm({
    defaultValues: { toIds: route.params?.toIds ?? [], subject: '', body: '' },
  });
  const [bodyRef, nextKeyProps] = useNextField();
  const leaveScreen = useFormDraft(form, form.formState.isDirty);
  const sendMutation = useIdempotentMutation({
    sendRequest: createThread,
    resources: [RESOURCES.messages],
    form,
    successMessage: messageStrings.sent,
    onSuccess: () => leaveScreen(),
  });

  return (
    <Screen
      isModal
      title={messageStrings.composeTitle}
      footer={
        <Button
          icon="paper-plane-outline"
          label={messageStrings.send}
          isBusy={sendMutation.isPending}
          onPress={form.handleSubmit((values) => sendMutation.mutate(values))}
        />
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={form.control}
          name="toIds"
          rules={{ required: messageStrings.recipientsRequired }}
          component={PeopleField}
          label={messageStrings.recipients}
          placeholder={messageStrings.recipientsPlaceholder}
          hint={messageStrings.recipientsHint}
          isMultiple
          includesInstitution
          excludedId={user.id}
        />
        <ControlledField
          control={form.control}
          name="subject"
          rules={buildNameRules(messageStrings.subjectRequired)}
          component={TextField}
          label={messageStrings.subject}
          hint={messageStrings.subjectHint}
          {...nextKeyProps}
        />
        <ControlledField
          control={form.control}
          name="body"
          rules={buildTextRules(messageStrings.bodyRequired)}
          component={TextField}
          label={messageStrings.body}
          ref={bodyRef}
          multiline
        />
      </ScrollBody>
    </Screen>
  );
}
