import { useState } from 'react';

import { FindingCard, FindingFigure } from './FindingCard';
import { ViewHoursButton } from './ViewHoursButton';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CommentSheet } from '../../../components/CommentSheet';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Layout';
import { ReviewCard } from '../../../components/ReviewCard';
import { RESOURCES } from '../../../constants/resources';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useSession } from '../../../hooks/useSession';
import { commonStrings } from '../../../i18n/common';
import { violationStrings } from '../../../i18n/dutyHours';
import { explainViolation, reviewViolation } from '../../../services/dutyHoursApi';
import { formatDate } from '../../../utils/dates';

/** The owner of a violation can explain it; their administrator can review it. */
export function ViolationCard({ violation }) {
  const { user } = useSession();
  const tone = violation.isResolved ? 'neutral' : 'danger';

  return violation.userId === user.id ? (
    <OwnViolationCard violation={violation} tone={tone} />
  ) : (
    <ReviewableViolationCard violation={violation} tone={tone} />
  );
}

function OwnViolationCard({ violation, tone }) {
  const [isExplaining, setIsExplaining] = useState(false);
  const explain = useServerMutation({
    sendRequest: (apiClient, explanation) => explainViolation(apiClient, violation.id, explanation),
    resources: [RESOURCES.violations],
    successMessage: violationStrings.explanationSaved,
    isErrorShownInline: true,
  });
  const actionLabel = violation.explanation
    ? violationStrings.editExplanation
    : violationStrings.addExplanation;

  return (
    <ReviewCard
      title={violationStrings.rules[violation.rule].label}
      subtitle={!violation.reviewed && violationStrings.awaitingReview}
      leading={<IconTile icon="warning-outline" tone={tone} />}
      actions={
        <Button
          variant="tonal"
          isSmall
          fill
          label={actionLabel}
          onPress={() => setIsExplaining(true)}
        />
      }
    >
      <FindingFigure finding={violation} tone={tone} />
      <ViolationNotes violation={violation} />
      <CommentSheet
        isOpen={isExplaining}
        onClose={() => setIsExplaining(false)}
        title={actionLabel}
        message={violationStrings.explanationMessage}
        label={violationStrings.explanationLabel}
        defaultComment={violation.explanation ?? ''}
        requiredMessage={!violation.explanation && violationStrings.explanationRequired}
        confirmLabel={commonStrings.save}
        mutation={explain}
      />
    </ReviewCard>
  );
}

function ReviewableViolationCard({ violation, tone }) {
  const review = useServerMutation({
    sendRequest: reviewViolation,
    resources: [RESOURCES.violations],
    successMessage: violationStrings.markedReviewed,
  });

  const actions = (
    <>
      <ViewHoursButton
        userId={violation.userId}
        userName={violation.userName}
        until={violation.periodEnd}
      />
      {!violation.reviewed && (
        <Button
          variant="tonal"
          isSmall
          fill
          icon="checkmark"
          label={violationStrings.markReviewed}
          accessibilityHint={violation.userName}
          isBusy={review.isPending}
          onPress={() => review.mutate(violation.id)}
        />
      )}
    </>
  );

  return (
    <FindingCard finding={violation} tone={tone} actions={actions}>
      <ViolationNotes violation={violation} />
    </FindingCard>
  );
}

function ViolationNotes({
  violation: { explanation, reviewed, reviewerName, reviewedAt, isResolved },
}) {
  return (
    <>
      {Boolean(explanation) && (
        <Note icon="chatbox-outline" text={violationStrings.formatQuote(explanation)} />
      )}
      {reviewed && (
        <Note
          icon="checkmark-circle-outline"
          text={violationStrings.formatReviewedBy(reviewerName, formatDate(reviewedAt))}
        />
      )}
      {isResolved && <Note icon="checkmark-done" text={violationStrings.resolved} />}
    </>
  );
}

function Note({ icon, text }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
}
