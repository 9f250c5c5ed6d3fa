import { RecordRow } from '../../../components/RecordRow';
import { formatRelativeDate } from '../../../utils/dates';
import { getLogTitle } from '../../../utils/logs';
import { insertNoBreakSpaces, joinDetails } from '../../../utils/text';

export function LogRow({ logType, log, details }) {
  return (
    <RecordRow
      icon={logType.icon}
      tone={logType.tone}
      title={getLogTitle(log)}
      subtitle={insertNoBreakSpaces(joinDetails(formatRelativeDate(log.date), details))}
      routeName={logType.routeName}
      record={log}
    />
  );
}
