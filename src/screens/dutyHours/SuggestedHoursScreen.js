import { SuggestionCard } from './components/SuggestionCard';
import { useDutySuggestions } from './hooks/useDutyRecords';
import { useShiftLogging } from './hooks/useShiftLogging';
import { groupByWeek } from './shifts';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { suggestionStrings } from '../../i18n/dutyHours';
import { formatWeek } from '../../utils/dutyHours';

export function SuggestedHoursScreen({ navigation }) {
  const { query, suggestions } = useDutySuggestions();
  const logShifts = useShiftLogging();
  const weeks = suggestions && groupByWeek(suggestions).reverse();
  const hasSuggestions = suggestions?.length > 0;

  async function confirmAll() {
    if (await logShifts(suggestions)) navigation.goBack();
  }

  function renderWeek({ weekStart, shifts }) {
    const confirmWeek = { label: suggestionStrings.confirmWeek, onPress: () => logShifts(shifts) };
    return (
      <Column>
        <SectionHeader
          title={formatWeek(weekStart)}
          action={weeks.length > 1 && shifts.length > 1 && confirmWeek}
        />
        {shifts.map((suggestion) => (
          <SuggestionCard
            key={suggestion.id}
            suggestion={suggestion}
            onConfirm={() => logShifts([suggestion])}
          />
        ))}
      </Column>
    );
  }

  return (
    <Screen
      title={suggestionStrings.title}
      footer={
        hasSuggestions && (
          <Button
            label={suggestionStrings.formatConfirmAll(suggestions.length)}
            onPress={confirmAll}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={weeks}
        hasCardItems
        getKey={(week) => week.weekStart}
        header={
          hasSuggestions && <AppText color="textSecondary">{suggestionStrings.explanation}</AppText>
        }
        renderItem={renderWeek}
        empty={{
          icon: 'checkmark-done',
          tone: 'success',
          title: suggestionStrings.emptyTitle,
          message: suggestionStrings.emptyMessage,
        }}
      />
    </Screen>
  );
}
