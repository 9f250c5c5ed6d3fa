import { useQuery } from '@tanstack/react-query';

import { LogList } from './LogList';
import { PickerChip } from '../../../components/PickerField';
import { PROCEDURE_LOG } from '../../../constants/logTypes';
import { useSession } from '../../../hooks/useSession';
import { logStrings } from '../../../i18n/logs';
import { getProcedureTypesQuery } from '../../../services/competencyApi';
import { buildOptions } from '../../../utils/collections';
import { getCountedRole } from '../../../utils/logs';
import { formatShortName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import { CompetencySummary } from '../../competency/components/CompetencySummary';
import { useLogList } from '../hooks/useLogList';

function formatDetails(log) {
  const supervisor = log.supervisorName && formatShortName(log.supervisorName);
  return joinDetails(logStrings.roles[getCountedRole(log)], supervisor);
}

/** Lists the procedures of `userId`, or the user's own. */
export function ProcedureLogList({ userId }) {
  const { user } = useSession();
  const list = useLogList(PROCEDURE_LOG.resource, userId);
  const procedureTypes = useQuery(getProcedureTypesQuery()).data ?? [];

  return (
    <LogList
      logType={PROCEDURE_LOG}
      list={list}
      isOwn={!userId}
      summary={<CompetencySummary userId={userId ?? user.id} />}
      searchPlaceholder={logStrings.searchProcedures}
      emptyTitle={logStrings.noProceduresTitle}
      formatDetails={formatDetails}
      filterChips={
        <>
          <PickerChip
            title={logStrings.procedure}
            allLabel={logStrings.anyProcedure}
            options={procedureTypes.map(({ id, name }) => ({ value: id, label: name }))}
            value={list.filter.procedureTypeId}
            onChange={(procedureTypeId) => list.changeFilter({ procedureTypeId })}
          />
          <PickerChip
            title={logStrings.role}
            allLabel={logStrings.anyRole}
            options={buildOptions(logStrings.roles)}
            value={list.filter.role}
            onChange={(role) => list.changeFilter({ role })}
          />
        </>
      }
    />
  );
}
