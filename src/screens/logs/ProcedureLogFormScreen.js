import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';

import { AgeBandField, LogDateField } from './components/LogFields';
import { QuickPickField } from './components/QuickPickField';
import { SupervisorField } from './components/SupervisorField';
import { useLogForm } from './hooks/useLogForm';
import { useRecentLogs } from './hooks/useRecentLogs';
import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ControlledField } from '../../components/ControlledField';
import { Column } from '../../components/Layout';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { RefetchErrorBanner } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TextField } from '../../components/TextField';
import { RESOURCES } from '../../constants/resources';
import { useLog } from '../../hooks/useLog';
import { useSession } from '../../hooks/useSession';
import { commonStrings } from '../../i18n/common';
import { logStrings } from '../../i18n/logs';
import { getProcedureTypesQuery } from '../../services/competencyApi';
import { buildOptions } from '../../utils/collections';
import { formatApiDate } from '../../utils/dates';
import { buildTextRules } from '../../utils/formRules';
import { ProcedureProgress } from '../competency/components/ProcedureProgress';

const ROLE_OPTIONS = buildOptions(logStrings.roles);

/** Returns the values that a new log takes over from an earlier one. */
function getRepeatedValues({ role = null, supervisorId = null, ageBand = null } = {}) {
  return { role, supervisorId, ageBand };
}

export function ProcedureLogFormScreen({ route }) {
  const id = route.params?.id;
  const { query, log } = useLog(RESOURCES.procedureLogs, id);
  const recentLogs = useRecentLogs(RESOURCES.procedureLogs);
  if (id && !log)
    return <QueryFallbackScreen isModal title={logStrings.editProcedure} query={query} />;

  return <ProcedureLogForm key={id} editedLog={log} recentLogs={recentLogs} />;
}

const ProcedureLogForm = memo(function ProcedureLogForm({ editedLog, recentLogs }) {
  const { user } = useSession();
  const typesQuery = useQuery(getProcedureTypesQuery());

  const { form, saveLog } = useLogForm(RESOURCES.procedureLogs, editedLog, {
    procedureTypeId: editedLog?.procedureTypeId ?? null,
    date: editedLog?.date ?? formatApiDate(),
    notes: editedLog?.notes ?? '',
    ...getRepeatedValues(editedLog ?? recentLogs[0]),
  });
  const { control, formState, handleSubmit, resetField } = form;
  const { dirtyFields } = formState;
  const procedureTypeId = useWatch({ control, name: 'procedureTypeId' });

  const typeOptions = (typesQuery.data ?? [])
    .filter((type) => !type.isArchived || type.id === procedureTypeId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const noTypesMessage = typesQuery.data && typeOptions.length === 0 && logStrings.noProcedureTypes;

  function prefillFromLatestLog({ target }) {
    const latestLog = recentLogs.find(
      (log) => log.procedureTypeId === target.value && !log.isImported,
    );
    if (editedLog || !latestLog) return;

    for (const [name, defaultValue] of Object.entries(getRepeatedValues(latestLog))) {
      if (!dirtyFields[name]) resetField(name, { defaultValue });
    }
  }

  function saveProcedure(values) {
    const typeOption = typeOptions.find((option) => option.value === values.procedureTypeId);
    const procedureType = typeOption?.label ?? editedLog.procedureType;
    return saveLog({ ...values, notes: values.notes.trim() }, { procedureType });
  }

  return (
    <Screen
      isModal
      title={editedLog ? logStrings.editProcedure : logStrings.addLabels.procedures}
      footer={<Button label={commonStrings.save} onPress={handleSubmit(saveProcedure)} />}
    >
      <ScrollBody gap="lg">
        <Column gap="sm">
          <ControlledField
            control={control}
            name="procedureTypeId"
            rules={{
              required: noTypesMessage || logStrings.procedureRequired,
              onChange: prefillFromLatestLog,
            }}
            component={QuickPickField}
            label={logStrings.procedure}
            hint={noTypesMessage}
            options={typeOptions}
            recentValues={recentLogs.map((log) => log.procedureTypeId)}
            query={typesQuery}
            emptyMessage={logStrings.noProcedureTypes}
          />
          {!typesQuery.data && typesQuery.isError && <RefetchErrorBanner query={typesQuery} />}
          <ProcedureProgress userId={user.id} procedureTypeId={procedureTypeId} />
        </Column>
        <LogDateField control={control} />
        <ControlledField
          control={control}
          name="role"
          rules={{ required: logStrings.roleRequired }}
          component={ChoiceGroup}
          label={logStrings.ownRole}
          options={ROLE_OPTIONS}
        />
        <SupervisorField control={control} recentLogs={recentLogs} />
        <AgeBandField control={control} />
        <ControlledField
          control={control}
          name="notes"
          rules={buildTextRules()}
          component={TextField}
          label={logStrings.notes}
          hint={logStrings.privacyHint}
          multiline
        />
      </ScrollBody>
    </Screen>
  );
});
