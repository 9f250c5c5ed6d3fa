import { useForm } from 'react-hook-form';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ControlledField } from '../../../components/ControlledField';
import { FieldError } from '../../../components/FieldFrame';
import { ScrollBody } from '../../../components/ScrollBody';
import { TextField } from '../../../components/TextField';
import { RESOURCES } from '../../../constants/resources';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { rotationStrings } from '../../../i18n/schedules';
import { getErrorMessage } from '../../../services/errors';
import { saveRotation } from '../../../services/schedulesApi';
import { buildNameRules } from '../../../utils/formRules';

/** Renames `rotation`, or without one creates a rotation and passes it to `onSaved`. */
export function RotationSheet({ rotation, onSaved, onClose }) {
  const form = useForm({ defaultValues: { name: rotation?.name ?? '' } });
  const save = useServerMutation({
    sendRequest: saveRotation,
    resources: [RESOURCES.scheduleEntries],
    form,
    isErrorShownInline: true,
    successMessage: rotationStrings.saved,
    onSuccess(savedRotation) {
      onSaved?.(savedRotation);
      onClose();
    },
  });
  const submitForm = form.handleSubmit(({ name }) => save.mutate({ id: rotation?.id, name }));

  return (
    <BottomSheet
      title={rotation ? rotationStrings.editRotation : rotationStrings.newRotation}
      onClose={onClose}
      footer={<Button label={rotationStrings.save} isBusy={save.isPending} onPress={submitForm} />}
    >
      <ScrollBody>
        <ControlledField
          control={form.control}
          name="name"
          rules={buildNameRules(rotationStrings.nameRequired)}
          component={TextField}
          label={rotationStrings.name}
          placeholder={rotationStrings.namePlaceholder}
          hint={rotation && rotationStrings.renameHint}
          autoFocus={!rotation}
        />
        {save.error && !save.error.field && <FieldError message={getErrorMessage(save.error)} />}
      </ScrollBody>
    </BottomSheet>
  );
}
