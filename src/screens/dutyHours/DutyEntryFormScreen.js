import { DutyEntryForm } from './components/DutyEntryForm';
import { RecordLoader } from './components/RecordLoader';
import { RESOURCES } from '../../constants/resources';
import { dutyStrings } from '../../i18n/dutyHours';

export function DutyEntryFormScreen({ route }) {
  const { id, suggestion } = route.params ?? {};
  if (!id) return <DutyEntryForm suggestion={suggestion} />;

  return (
    <RecordLoader resource={RESOURCES.dutyEntries} id={id} title={dutyStrings.editTitle}>
      {(entry) => <DutyEntryForm entry={entry} />}
    </RecordLoader>
  );
}
