import { shallow } from 'zustand/shallow';

import { LinkRow } from './LinkRow';
import { RecordStatus } from './RecordStatus';

export const ESTIMATED_RECORD_ROW_HEIGHT = 92;

/** For `memo`. Merging the queue into a list copies every `record`, so its fields are compared. */
export function areRecordPropsEqual({ record, ...props }, { record: nextRecord, ...nextProps }) {
  return shallow(record, nextRecord) && shallow(props, nextProps);
}

/** A `LinkRow` that opens a logged `record` and shows its status. */
export function RecordRow({ record, ...rowProps }) {
  return (
    <LinkRow params={{ id: record.id }} {...rowProps}>
      <RecordStatus record={record} />
    </LinkRow>
  );
}
