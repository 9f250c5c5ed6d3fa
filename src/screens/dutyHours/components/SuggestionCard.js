import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ReviewCard } from '../../../components/ReviewCard';
import { RESOURCES } from '../../../constants/resources';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { commonStrings } from '../../../i18n/common';
import { suggestionStrings } from '../../../i18n/dutyHours';
import { dismissSuggestion, restoreSuggestion } from '../../../services/dutyHoursApi';
import { formatTimeRange } from '../../../utils/dates';
import { formatShiftTitle } from '../../../utils/dutyHours';
import { joinDetails } from '../../../utils/text';
import { SHIFT_TYPE_APPEARANCES } from '../shifts';

export function SuggestionCard({ suggestion, onConfirm }) {
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();

  const restore = useServerMutation({
    sendRequest: restoreSuggestion,
    resources: [RESOURCES.dutyEntries],
  });
  const dismiss = useServerMutation({
    sendRequest: dismissSuggestion,
    resources: [RESOURCES.dutyEntries],
    onSuccess: () =>
      showSuccess(suggestionStrings.dismissed, {
        label: commonStrings.undo,
        onPress: () => restore.mutate(suggestion.id),
      }),
  });

  return (
    <ReviewCard
      leading={<IconTile {...SHIFT_TYPE_APPEARANCES[suggestion.shiftType]} />}
      title={formatShiftTitle(suggestion)}
      subtitle={joinDetails(suggestion.title, formatTimeRange(suggestion.start, suggestion.end))}
      actions={
        <>
          <Button
            variant="text"
            fill
            label={suggestionStrings.dismiss}
            isBusy={dismiss.isPending}
            onPress={() => dismiss.mutate(suggestion.id)}
          />
          <Button
            variant="outlined"
            isSmall
            fill
            label={suggestionStrings.adjust}
            onPress={() => navigation.navigate(ROUTE_NAMES.dutyEntryForm, { suggestion })}
          />
          <Button
            variant="tonal"
            isSmall
            fill
            label={suggestionStrings.confirm}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
