import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { CommentSheet } from '../../../components/CommentSheet';
import { DatePicker } from '../../../components/DateFields';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { RESOURCES } from '../../../constants/resources';
import { useRecordMutation } from '../../../hooks/useRecordMutation';
import { reviewStrings } from '../../../i18n/evaluations';
import {
  changeEvaluationDueDate,
  reviewEvaluation,
  unflagEvaluation,
} from '../../../services/evaluationsApi';
import { formatApiDate, getDueInstant } from '../../../utils/dates';
import { isCompleted, isUnfinished } from '../../../utils/evaluations';

/** What an administrator can do with the evaluation in its current state. */
export function ReviewActions({ evaluation }) {
  const { id, status, flagComment } = evaluation;
  if (status === 'voided') return null;

  return (
    <Column gap="sm">
      <SectionHeader title={reviewStrings.manage} />
      <RowGroup>
        {isUnfinished(evaluation) && <DueDateRow evaluation={evaluation} />}
        {isCompleted(evaluation) && !flagComment && (
          <CommentActionRow evaluationId={id} action="flag" icon="flag-outline" tone="violet" />
        )}
        {flagComment && <RemoveFlagRow evaluationId={id} />}
        {status === 'submitted' && (
          <CommentActionRow
            evaluationId={id}
            action="return"
            icon="arrow-undo-outline"
            tone="warning"
          />
        )}
        <CommentActionRow evaluationId={id} action="void" icon="ban-outline" tone="danger" />
      </RowGroup>
    </Column>
  );
}

export function AcknowledgeButton({ evaluationId }) {
  const navigation = useNavigation();
  const acknowledge = useRecordMutation(RESOURCES.evaluations, {
    sendRequest: (apiClient) => reviewEvaluation(apiClient, evaluationId, 'acknowledge'),
    successMessage: reviewStrings.formatAcknowledged(1),
    onSuccess: navigation.goBack,
  });

  return (
    <Button
      icon="checkmark"
      label={reviewStrings.acknowledge}
      isBusy={acknowledge.isPending}
      onPress={() => acknowledge.mutate()}
    />
  );
}

function CommentActionRow({ evaluationId, action, icon, tone }) {
  const { successMessage, ...sheetStrings } = reviewStrings[action];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutation = useRecordMutation(RESOURCES.evaluations, {
    sendRequest: (apiClient, comment) => reviewEvaluation(apiClient, evaluationId, action, comment),
    successMessage,
    isErrorShownInline: true,
  });

  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={sheetStrings.title}
        onPress={() => setIsSheetOpen(true)}
      />
      <CommentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        isDestructive={tone === 'danger'}
        mutation={mutation}
        {...sheetStrings}
      />
    </>
  );
}

function RemoveFlagRow({ evaluationId }) {
  const unflag = useRecordMutation(RESOURCES.evaluations, {
    sendRequest: (apiClient) => unflagEvaluation(apiClient, evaluationId),
    successMessage: reviewStrings.flagRemoved,
  });

  return (
    <ListRow
      icon="flag-outline"
      title={reviewStrings.removeFlag}
      disabled={unflag.isPending}
      onPress={() => unflag.mutate()}
    />
  );
}

function DueDateRow({ evaluation }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const changeDueDate = useRecordMutation(RESOURCES.evaluations, {
    sendRequest: (apiClient, date) =>
      changeEvaluationDueDate(apiClient, evaluation.id, getDueInstant(date)),
    successMessage: reviewStrings.dueDateChanged,
  });

  return (
    <>
      <ListRow
        icon="calendar-outline"
        tone="info"
        title={reviewStrings.changeDueDate}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={reviewStrings.dueDate}
          value={formatApiDate(evaluation.dueAt)}
          onChange={(date) => changeDueDate.mutate(date)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
