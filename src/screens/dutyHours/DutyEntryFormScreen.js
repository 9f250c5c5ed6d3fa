import { DutyEntryForm } from './components/DutyEntryForm';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { RESOURCES } from '../../constants/resources';
import { useLog } from '../../hooks/useLog';
import { dutyStrings } from '../../i18n/dutyHours';

export function DutyEntryFormScreen({ route }) {
  const { id, suggestion } = route.params ?? {};
  const { query, log: entry } = useLog(RESOURCES.dutyEntries, id);
  if (id && !entry)
    return <QueryFallbackScreen isModal title={dutyStrings.editTitle} query={query} />;

  return <DutyEntryForm entry={entry} suggestion={suggestion} />;
}
