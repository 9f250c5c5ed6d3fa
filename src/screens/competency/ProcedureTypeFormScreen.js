import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ControlledField } from '../../components/ControlledField';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SwitchField } from '../../components/SwitchField';
import { TextField } from '../../components/TextField';
import { RESOURCES } from '../../constants/resources';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerMutation } from '../../hooks/useServerMutation';
import { commonStrings } from '../../i18n/common';
import { procedureTypeStrings } from '../../i18n/competency';
import { getProcedureTypesQuery, saveProcedureType } from '../../services/competencyApi';
import { buildNameRules } from '../../utils/formRules';

const MAX_REQUIRED_COUNT = 1_000;
const NEW_PROCEDURE_TYPE = { name: '', requiredCount: 5, isArchived: false };

function checkRequiredCount(text) {
  const isValid = /^\d+$/.test(text.trim()) && Number(text) <= MAX_REQUIRED_COUNT;
  return isValid || procedureTypeStrings.formatCountRange(MAX_REQUIRED_COUNT);
}

export function ProcedureTypeFormScreen({ route }) {
  const id = route.params?.id;
  const query = useQuery(getProcedureTypesQuery());
  const procedureType = id ? query.data?.find((type) => type.id === id) : NEW_PROCEDURE_TYPE;
  if (procedureType) return <ProcedureTypeForm procedureType={procedureType} />;

  return <QueryFallbackScreen isModal title={procedureTypeStrings.editTitle} query={query} />;
}

function ProcedureTypeForm({ procedureType: { id, name, requiredCount, isArchived } }) {
  const form = useForm({
    defaultValues: { name, requiredCount: String(requiredCount), isArchived },
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  const mutation = useServerMutation({
    sendRequest: (apiClient, values) =>
      saveProcedureType(apiClient, { ...values, id, requiredCount: Number(values.requiredCount) }),
    resources: [RESOURCES.procedureTypes],
    successMessage: procedureTypeStrings.saved,
    form,
    onSuccess: () => leaveScreen(),
  });

  return (
    <Screen
      isModal
      title={id ? procedureTypeStrings.editTitle : procedureTypeStrings.newTitle}
      footer={
        <Button
          label={commonStrings.save}
          isBusy={mutation.isPending}
          onPress={form.handleSubmit((values) => mutation.mutate(values))}
        />
      }
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={form.control}
          name="name"
          rules={buildNameRules(procedureTypeStrings.nameRequired)}
          component={TextField}
          label={procedureTypeStrings.name}
        />
        <ControlledField
          control={form.control}
          name="requiredCount"
          rules={{ validate: checkRequiredCount }}
          component={TextField}
          label={procedureTypeStrings.requiredCount}
          hint={procedureTypeStrings.requiredCountHint}
          inputMode="numeric"
        />
        {id && (
          <SwitchField
            control={form.control}
            name="isArchived"
            label={procedureTypeStrings.archived}
            hint={procedureTypeStrings.archivedHint}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
