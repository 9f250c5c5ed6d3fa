import { LinkRow } from '../../../components/LinkRow';
import { RecordStatus } from '../../../components/RecordStatus';
import { formatRelativeDate } from '../../../utils/dates';
import { getLogTitle } from '../../../utils/logs';
import { joinDetails } from '../../../utils/text';

export function LogRow({ logType, log, details }) {
  return (
    <LinkRow
      icon={logType.icon}
      tone={logType.tone}
      title={getLogTitle(log)}
      subtitle={joinDetails(formatRelativeDate(log.date), details)}
      routeName={logType.routeName}
      params={{ id: log.id }}
    >
      <RecordStatus record={log} />
    </LinkRow>
  );
}
