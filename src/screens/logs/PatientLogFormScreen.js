import { memo } from 'react';

import { DiagnosisField } from './components/DiagnosisField';
import { AgeBandField, LogDateField } from './components/LogFields';
import { SupervisorField } from './components/SupervisorField';
import { useLogForm } from './hooks/useLogForm';
import { useRecentLogs } from './hooks/useRecentLogs';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { ControlledField } from '../../components/ControlledField';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { RESOURCES } from '../../constants/resources';
import { useLog } from '../../hooks/useLog';
import { commonStrings } from '../../i18n/common';
import { logStrings } from '../../i18n/logs';
import { buildOptions } from '../../utils/collections';
import { formatApiDate } from '../../utils/dates';
import { buildTextRules } from '../../utils/formRules';

const SETTING_OPTIONS = buildOptions(logStrings.settings);

export function PatientLogFormScreen({ route }) {
  const id = route.params?.id;
  const { query, log } = useLog(RESOURCES.patientLogs, id);
  const recentLogs = useRecentLogs(RESOURCES.patientLogs);
  if (id && !log)
    return <QueryFallbackScreen isModal title={logStrings.editPatientLog} query={query} />;

  return <PatientLogForm key={id} editedLog={log} recentLogs={recentLogs} />;
}

const PatientLogForm = memo(function PatientLogForm({ editedLog, recentLogs }) {
  const { setting = null, supervisorId = null } = editedLog ?? recentLogs[0] ?? {};

  const { form, saveLog } = useLogForm(RESOURCES.patientLogs, editedLog, {
    diagnosis: editedLog?.diagnosis ?? '',
    date: editedLog?.date ?? formatApiDate(),
    ageBand: editedLog?.ageBand ?? null,
    setting,
    supervisorId,
  });
  const { control, handleSubmit } = form;
  const savePatientLog = (values) => saveLog({ ...values, diagnosis: values.diagnosis.trim() });

  return (
    <Screen
      isModal
      title={editedLog ? logStrings.editPatientLog : logStrings.addLabels.patients}
      footer={<Button label={commonStrings.save} onPress={handleSubmit(savePatientLog)} />}
    >
      <ScrollBody gap="lg">
        <ControlledField
          control={control}
          name="diagnosis"
          rules={buildTextRules(logStrings.diagnosisRequired)}
          component={DiagnosisField}
          label={logStrings.diagnosis}
          hint={logStrings.privacyHint}
          recentLogs={recentLogs}
        />
        <AgeBandField control={control} />
        <LogDateField control={control} />
        <ControlledField
          control={control}
          name="setting"
          rules={{ required: logStrings.settingRequired }}
          component={ChipGroup}
          label={logStrings.setting}
          options={SETTING_OPTIONS}
          wrap
        />
        <SupervisorField control={control} recentLogs={recentLogs} />
      </ScrollBody>
    </Screen>
  );
});
