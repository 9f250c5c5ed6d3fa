import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { suggestionStrings } from '../../../i18n/dutyHours';
import { formatDateRange } from '../../../utils/dates';
import { formatHours } from '../../../utils/dutyHours';
import { joinDetails } from '../../../utils/text';
import { useDutySuggestions } from '../hooks/useDutyRecords';
import { sumHours } from '../shifts';

export function SuggestionsLink() {
  const { suggestions = [] } = useDutySuggestions();
  if (suggestions.length === 0) return null;

  const dateRange = formatDateRange(suggestions[0].start, suggestions.at(-1).start);
  return (
    <RowGroup>
      <LinkRow
        icon="calendar-outline"
        tone="info"
        title={suggestionStrings.formatUnloggedCount(suggestions.length)}
        subtitle={joinDetails(dateRange, formatHours(sumHours(suggestions)))}
        routeName={ROUTE_NAMES.suggestedHours}
      />
    </RowGroup>
  );
}
