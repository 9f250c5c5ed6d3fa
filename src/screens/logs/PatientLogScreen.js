import { LogDetail } from './components/LogDetail';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { PATIENT_LOG } from '../../constants/logTypes';
import { useLog } from '../../hooks/useLog';
import { logStrings } from '../../i18n/logs';

export function PatientLogScreen({ route }) {
  const { query, log } = useLog(PATIENT_LOG.resource, route.params.id);
  if (!log) return <QueryFallbackScreen title={logStrings.patientLog} query={query} />;

  return (
    <LogDetail
      key={log.id}
      title={logStrings.patientLog}
      logType={PATIENT_LOG}
      log={log}
      query={query}
      facts={[{ label: logStrings.setting, value: logStrings.settings[log.setting] }]}
    />
  );
}
