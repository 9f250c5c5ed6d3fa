import { useForm, useWatch } from 'react-hook-form';

import { RotationFields } from './components/RotationFields';
import { ShiftFields } from './components/ShiftFields';
import { KIND_OPTIONS, buildEditValues, buildEntryRequest, buildNewValues } from './entryForm';
import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ControlledField } from '../../components/ControlledField';
import { PeopleField } from '../../components/PeopleField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TextField } from '../../components/TextField';
import { RESOURCES } from '../../constants/resources';
import { useFeedback } from '../../hooks/useFeedback';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerMutation } from '../../hooks/useServerMutation';
import { commonStrings } from '../../i18n/common';
import { programScheduleStrings } from '../../i18n/schedules';
import {
  createScheduleEntries,
  deleteScheduleEntry,
  updateScheduleEntry,
} from '../../services/schedulesApi';
import { buildNameRules } from '../../utils/formRules';

const resources = [RESOURCES.scheduleEntries];

export function ScheduleEntryFormScreen({ route }) {
  const { entry, ...initialFields } = route.params ?? {};
  const form = useForm({
    defaultValues: entry ? buildEditValues(entry) : buildNewValues(initialFields),
  });
  const { control } = form;
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const kind = useWatch({ control, name: 'kind' });

  const save = useServerMutation({
    sendRequest: (apiClient, request) =>
      entry
        ? updateScheduleEntry(apiClient, entry.id, request)
        : createScheduleEntries(apiClient, request),
    resources,
    form,
    successMessage: (_response, { userIds }) =>
      entry ? programScheduleStrings.saved : programScheduleStrings.formatAdded(userIds.length),
    onSuccess: () => leaveScreen(),
  });

  return (
    <Screen
      isModal
      eyebrow={entry?.userName}
      title={entry ? programScheduleStrings.editTitle : programScheduleStrings.newTitle}
      footer={
        <Button
          label={commonStrings.save}
          isBusy={save.isPending}
          onPress={form.handleSubmit((values) => save.mutate(buildEntryRequest(values)))}
        />
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="kind"
          component={ChoiceGroup}
          label={programScheduleStrings.kind}
          options={KIND_OPTIONS}
        />
        {!entry && (
          <ControlledField
            control={control}
            name="userIds"
            rules={{ required: programScheduleStrings.peopleRequired }}
            component={PeopleField}
            label={programScheduleStrings.people}
            isMultiple
            includesInstitution
          />
        )}
        {kind === 'rotation' ? (
          <RotationFields form={form} />
        ) : (
          <ShiftFields control={control} editedEntryId={entry?.id} />
        )}
        <ControlledField
          control={control}
          name="location"
          rules={buildNameRules()}
          component={TextField}
          icon="location-outline"
          label={programScheduleStrings.location}
        />
        {entry && <CancelEntryButton entry={entry} onCancelled={() => leaveScreen()} />}
      </ScrollBody>
    </Screen>
  );
}

function CancelEntryButton({ entry, onCancelled }) {
  const { requestConfirmation } = useFeedback();
  const cancellation = useServerMutation({
    sendRequest: deleteScheduleEntry,
    resources,
    successMessage: programScheduleStrings.cancelled,
    onSuccess: onCancelled,
  });

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: programScheduleStrings.cancelTitle,
      message: programScheduleStrings.formatCancelMessage(entry.title, entry.userName),
      confirmLabel: programScheduleStrings.confirmCancel,
      cancelLabel: programScheduleStrings.keepEntry,
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate(entry.id);
  }

  return (
    <Button
      variant="dangerText"
      label={programScheduleStrings.cancelEntry}
      isBusy={cancellation.isPending}
      onPress={confirmCancellation}
    />
  );
}
