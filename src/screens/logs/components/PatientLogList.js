import { LogList } from './LogList';
import { PickerChip } from '../../../components/PickerField';
import { PATIENT_LOG } from '../../../constants/logTypes';
import { logStrings } from '../../../i18n/logs';
import { buildOptions } from '../../../utils/collections';
import { joinDetails } from '../../../utils/text';
import { useLogList } from '../hooks/useLogList';

function formatDetails({ setting, ageBand }) {
  return joinDetails(
    logStrings.settings[setting],
    logStrings.formatAge(logStrings.ageBands[ageBand]),
  );
}

/** Lists the patient logs of `userId`, or the user's own. */
export function PatientLogList({ userId }) {
  const list = useLogList(PATIENT_LOG.resource, userId);

  return (
    <LogList
      logType={PATIENT_LOG}
      list={list}
      isOwn={!userId}
      searchPlaceholder={logStrings.searchPatientLogs}
      emptyTitle={logStrings.noPatientLogsTitle}
      formatDetails={formatDetails}
      filterChips={
        <PickerChip
          title={logStrings.setting}
          allLabel={logStrings.anySetting}
          options={buildOptions(logStrings.settings)}
          value={list.filter.setting}
          onChange={(setting) => list.changeFilter({ setting })}
        />
      }
    />
  );
}
