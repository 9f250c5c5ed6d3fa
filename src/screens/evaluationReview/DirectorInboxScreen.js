import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { ReviewRow } from './components/ReviewRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectionFooter, SelectionToggle } from '../../components/SelectionControls';
import { RESOURCES } from '../../constants/resources';
import { useSelection } from '../../hooks/useSelection';
import { useServerMutation } from '../../hooks/useServerMutation';
import { reviewStrings } from '../../i18n/evaluations';
import { acknowledgeEvaluations, getProgramEvaluationsQuery } from '../../services/evaluationsApi';
import { buildOptions } from '../../utils/collections';

const QUEUE_OPTIONS = buildOptions(reviewStrings.inboxQueues);

export function DirectorInboxScreen() {
  const [queue, setQueue] = useState('inbox');
  const query = useInfiniteQuery(getProgramEvaluationsQuery({ queue }));
  const selectableItems = (queue === 'inbox' && query.data) || [];
  const selection = useSelection(selectableItems);
  const selectedIds = selection.selectedItems.map((evaluation) => evaluation.id);

  const acknowledgeMutation = useServerMutation({
    sendRequest: acknowledgeEvaluations,
    resources: [RESOURCES.evaluations],
    successMessage: ({ items }) => reviewStrings.formatAcknowledged(items.length),
    onSuccess: selection.stopSelecting,
  });

  return (
    <Screen
      title={reviewStrings.inboxTitle}
      headerRight={selectableItems.length > 0 && <SelectionToggle selection={selection} />}
      toolbar={<SegmentedControl options={QUEUE_OPTIONS} value={queue} onChange={setQueue} />}
      footer={
        selection.isSelecting && (
          <SelectionFooter
            selection={selection}
            label={reviewStrings.formatAcknowledgeCount(selectedIds.length)}
            isBusy={acknowledgeMutation.isPending}
            onPress={() => acknowledgeMutation.mutate(selectedIds)}
          />
        )
      }
    >
      <QueryList
        query={query}
        renderItem={(evaluation) => (
          <ReviewRow evaluation={evaluation} {...selection.getRowProps(evaluation)} />
        )}
        empty={{
          icon: 'file-tray-outline',
          tone: 'success',
          title: reviewStrings.inboxEmptyTitle,
          message: reviewStrings.inboxEmptyMessages[queue],
        }}
      />
    </Screen>
  );
}
