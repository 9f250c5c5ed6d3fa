import { DutyEntryForm } from './components/DutyEntryForm';
import { RESOURCES } from '../../constants/resources';
import { dutyStrings } from '../../i18n/dutyHours';
import { LogPlaceholder } from '../logs/components/LogPlaceholder';
import { useLog } from '../logs/hooks/useLog';

export function DutyEntryFormScreen({ route }) {
  const { id, suggestion } = route.params ?? {};
  const { query, log: entry } = useLog(RESOURCES.dutyEntries, id);
  if (id && !entry) return <LogPlaceholder isModal title={dutyStrings.editTitle} query={query} />;

  return <DutyEntryForm entry={entry} suggestion={suggestion} />;
}
