import { memo } from 'react';

import { RecordRow, areRecordPropsEqual } from '../../../components/RecordRow';
import { formatRelativeDate } from '../../../utils/dates';
import { getLogTitle } from '../../../utils/logs';
import { insertNoBreakSpaces, joinDetails } from '../../../utils/text';

export const LogRow = memo(function LogRow({ logType, record, details }) {
  return (
    <RecordRow
      icon={logType.icon}
      tone={logType.tone}
      title={getLogTitle(record)}
      subtitle={insertNoBreakSpaces(joinDetails(formatRelativeDate(record.date), details))}
      routeName={logType.routeName}
      record={record}
    />
  );
}, areRecordPropsEqual);
