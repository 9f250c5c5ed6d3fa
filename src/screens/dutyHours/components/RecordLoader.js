import { QueryPlaceholder } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { useListedRecord } from '../hooks/useDutyRecords';

/** Renders the form `children(record)` once the record is there, and a screen of its state until then. */
export function RecordLoader({ resource, id, title, children }) {
  const { query, record } = useListedRecord(resource, id);
  if (record) return children(record);

  return (
    <Screen isModal title={title}>
      <ScrollBody>
        <QueryPlaceholder query={query} skeleton={<Skeleton shape="cards" count={2} />} />
      </ScrollBody>
    </Screen>
  );
}
