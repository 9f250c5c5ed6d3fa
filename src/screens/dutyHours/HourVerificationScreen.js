import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { DutyWeekList } from './components/DutyWeekList';
import { MissingHoursList } from './components/MissingHoursList';
import { TraineeFilterChip } from './components/TraineeFilterChip';
import { useEntryVerification } from './hooks/useEntryVerification';
import { isPending } from './shifts';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MAX_ID_COUNT } from '../../constants/limits';
import { VERIFICATION_STATUSES } from '../../constants/verification';
import { useFeedback } from '../../hooks/useFeedback';
import { hourVerificationStrings } from '../../i18n/dutyHours';
import { getDutyWeeksQuery } from '../../services/dutyHoursApi';
import { buildOptions } from '../../utils/collections';

const VIEW_OPTIONS = buildOptions(hourVerificationStrings.views);

export function HourVerificationScreen() {
  const [view, setView] = useState(VERIFICATION_STATUSES.pending);
  const [userId, setUserId] = useState(null);
  const showsWeeks = view !== 'missing';
  const query = useInfiniteQuery({
    ...getDutyWeeksQuery({ status: view, userId }),
    enabled: showsWeeks,
  });
  const canApproveAll = view === VERIFICATION_STATUSES.pending && query.data?.length > 1;

  const toolbar = (
    <>
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      {showsWeeks && (
        <ChipRow>
          <TraineeFilterChip value={userId} onChange={setUserId} />
        </ChipRow>
      )}
    </>
  );

  return (
    <Screen
      title={hourVerificationStrings.title}
      toolbar={toolbar}
      footer={canApproveAll && <ApproveAllButton weeks={query.data} />}
    >
      {showsWeeks ? (
        <DutyWeekList
          key={view}
          query={query}
          showsPerson
          onClearFilter={userId ? () => setUserId(null) : undefined}
          empty={{
            icon: 'checkmark-done',
            tone: 'success',
            ...hourVerificationStrings.emptyStates[view],
          }}
        />
      ) : (
        <MissingHoursList />
      )}
    </Screen>
  );
}

function ApproveAllButton({ weeks }) {
  const { requestConfirmation } = useFeedback();
  const { verify } = useEntryVerification();
  const entries = weeks.flatMap((week) => week.entries.filter(isPending)).slice(0, MAX_ID_COUNT);

  async function approveAll() {
    const isConfirmed = await requestConfirmation({
      title: hourVerificationStrings.formatApproveAllTitle(entries.length),
      message: hourVerificationStrings.approveAllMessage,
      confirmLabel: hourVerificationStrings.approve,
    });
    if (isConfirmed) verify.mutate(entries);
  }

  return (
    <Button
      label={hourVerificationStrings.formatApproveAll(entries.length)}
      isBusy={verify.isPending}
      onPress={approveAll}
    />
  );
}
