import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ReviewCommentAction } from './ReviewCommentAction';
import { Button } from '../../../components/Button';
import { DatePicker } from '../../../components/DateFields';
import { IconButton } from '../../../components/IconButton';
import { RESOURCES } from '../../../constants/resources';
import { useRecordMutation } from '../../../hooks/useRecordMutation';
import { assignmentStrings } from '../../../i18n/assignments';
import { reviewStrings } from '../../../i18n/evaluations';
import {
  changeEvaluationDueDate,
  reviewEvaluation,
  unflagEvaluation,
} from '../../../services/evaluationsApi';
import { formatApiDate, getDueInstant } from '../../../utils/dates';

export function AcknowledgeButton({ evaluationId }) {
  const navigation = useNavigation();
  const acknowledgeMutation = useRecordMutation(RESOURCES.evaluations, {
    sendRequest: (apiClient) => reviewEvaluation(apiClient, evaluationId, 'acknowledge'),
    successMessage: reviewStrings.formatAcknowledged(1),
    onSuccess: navigation.goBack,
  });

  return (
    <Button
      fill
      icon="checkmark"
      label={reviewStrings.acknowledge}
      isBusy={acknowledgeMutation.isPending}
      onPress={() => acknowledgeMutation.mutate()}
    />
  );
}

export function ReturnButton({ evaluationId, hasShortLabel = false }) {
  const { title } = reviewStrings.return;

  return (
    <ReviewCommentAction evaluationId={evaluationId} action="return">
      {(openSheet) => (
        <Button
          fill
          variant="outlined"
          aria-label={title}
          label={hasShortLabel ? reviewStrings.returnShortLabel : title}
          onPress={openSheet}
        />
      )}
    </ReviewCommentAction>
  );
}

export function VoidButton({ evaluationId }) {
  return (
    <ReviewCommentAction evaluationId={evaluationId} action="void">
      {(openSheet) => (
        <Button
          variant="dangerText"
          icon="ban-outline"
          label={reviewStrings.void.title}
          onPress={openSheet}
        />
      )}
    </ReviewCommentAction>
  );
}

export function FlagButton({ evaluationId }) {
  return (
    <ReviewCommentAction evaluationId={evaluationId} action="flag">
      {(openSheet) => (
        <IconButton
          icon="flag-outline"
          color="violet"
          label={reviewStrings.flag.title}
          onPress={openSheet}
        />
      )}
    </ReviewCommentAction>
  );
}

export function RemoveFlagButton({ evaluationId }) {
  const unflagMutation = useRecordMutation(RESOURCES.evaluations, {
    sendRequest: unflagEvaluation,
    successMessage: reviewStrings.flagRemoved,
  });

  return (
    <Button
      isSmall
      variant="outlined"
      label={reviewStrings.removeFlag}
      isBusy={unflagMutation.isPending}
      onPress={() => unflagMutation.mutate(evaluationId)}
    />
  );
}

export function DueDateButton({ evaluation: { id, dueAt } }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dueDateMutation = useRecordMutation(RESOURCES.evaluations, {
    sendRequest: (apiClient, date) => changeEvaluationDueDate(apiClient, id, getDueInstant(date)),
    successMessage: reviewStrings.dueDateChanged,
  });

  return (
    <>
      <Button
        icon="calendar-outline"
        label={reviewStrings.changeDueDate}
        isBusy={dueDateMutation.isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={assignmentStrings.dueDate}
          value={formatApiDate(dueAt)}
          onChange={(date) => dueDateMutation.mutate(date)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
