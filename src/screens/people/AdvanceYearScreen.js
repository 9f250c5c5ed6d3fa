import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { YearEndCard } from './components/YearEndCard';
import { YearEndHeader } from './components/YearEndHeader';
import { buildDecisions, countDecisions, getYearEndAction } from './yearEndDecisions';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useFeedback } from '../../hooks/useFeedback';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServerMutation } from '../../hooks/useServerMutation';
import { commonStrings } from '../../i18n/common';
import { academicYearStrings } from '../../i18n/people';
import {
  MEMBER_RESOURCES,
  advanceAcademicYear,
  getAcademicYearQuery,
} from '../../services/membersApi';

const INITIAL_CHOICES = { graduatingLevel: null, actionsById: {} };

export function AdvanceYearScreen() {
  const query = useQuery(getAcademicYearQuery());
  // Choices made for the previous year must not carry over if someone else advances it meanwhile.
  return <AdvanceYearForm key={query.data?.lastAdvancedAt} query={query} />;
}

function formatLevelTitle({ pgyLevel }) {
  return pgyLevel ? commonStrings.formatPgyLevel(pgyLevel) : academicYearStrings.noLevel;
}

function AdvanceYearForm({ query }) {
  const { requestConfirmation } = useFeedback();
  const [requestId] = useState(randomUUID);
  const [choices, setChoices] = useState(INITIAL_CHOICES);
  const leaveScreen = useLeaveGuard(choices !== INITIAL_CHOICES);
  const advanceMutation = useServerMutation({
    sendRequest: advanceAcademicYear,
    resources: MEMBER_RESOURCES,
    successMessage: academicYearStrings.advanced,
    onSuccess: () => leaveScreen(),
  });

  const decisions = buildDecisions(query.data?.trainees ?? [], choices);
  const counts = countDecisions(decisions);
  const hasTrainees = decisions.length > 0;

  function chooseAction(trainee, action) {
    setChoices({ ...choices, actionsById: { ...choices.actionsById, [trainee.id]: action } });
  }

  async function confirmAdvance() {
    const isConfirmed = await requestConfirmation({
      title: academicYearStrings.confirmTitle,
      message: academicYearStrings.formatConfirmation(counts),
      confirmLabel: academicYearStrings.title,
    });
    if (isConfirmed) advanceMutation.mutate({ id: requestId, decisions });
  }

  return (
    <Screen
      title={academicYearStrings.title}
      footer={
        hasTrainees && (
          <>
            <Footnote>{academicYearStrings.formatCounts(counts)}</Footnote>
            <Button
              label={academicYearStrings.review}
              disabled={counts.hold === decisions.length}
              isBusy={advanceMutation.isPending}
              onPress={confirmAdvance}
            />
          </>
        )
      }
    >
      <QueryList
        hasCardItems
        query={query}
        items={query.data?.trainees}
        header={
          hasTrainees && (
            <YearEndHeader
              preview={query.data}
              graduatingLevel={choices.graduatingLevel}
              onChange={(graduatingLevel) => setChoices({ ...choices, graduatingLevel })}
            />
          )
        }
        getSectionTitle={formatLevelTitle}
        renderItem={(trainee) => (
          <YearEndCard
            trainee={trainee}
            action={getYearEndAction(trainee, choices)}
            onChange={(action) => chooseAction(trainee, action)}
          />
        )}
        empty={{
          icon: 'school-outline',
          title: academicYearStrings.emptyTitle,
          message: academicYearStrings.emptyMessage,
        }}
      />
    </Screen>
  );
}
