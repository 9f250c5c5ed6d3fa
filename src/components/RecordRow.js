import { memo } from 'react';
import { shallow } from 'zustand/shallow';

import { LinkRow } from './LinkRow';
import { RecordStatus } from './RecordStatus';

export const ESTIMATED_RECORD_ROW_HEIGHT = 92;

/** Merging the queue into a list copies every record, so `record` is compared by its fields. */
function arePropsEqual({ record, ...rowProps }, { record: nextRecord, ...nextRowProps }) {
  return shallow(record, nextRecord) && shallow(rowProps, nextRowProps);
}

/** A `LinkRow` that opens a logged `record` and shows its status. */
export const RecordRow = memo(function RecordRow({ record, ...rowProps }) {
  return (
    <LinkRow params={{ id: record.id }} {...rowProps}>
      <RecordStatus record={record} />
    </LinkRow>
  );
}, arePropsEqual);
