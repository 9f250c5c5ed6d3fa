import { IconTile } from '../../../components/IconTile';
import { ReviewCard } from '../../../components/ReviewCard';
import { commonStrings } from '../../../i18n/common';
import { joinDetails } from '../../../utils/text';

/** The card that opens an evaluation: who or what it is about. */
export function SubjectCard({ evaluation, ...cardProps }) {
  const { title, subjectName, subjectPgyLevel } = evaluation;
  if (!subjectName)
    return (
      <ReviewCard
        title={title}
        leading={<IconTile icon="create-outline" tone="accent" />}
        {...cardProps}
      />
    );

  const level = subjectPgyLevel && commonStrings.formatPgyLevel(subjectPgyLevel);
  return (
    <ReviewCard personName={subjectName} title={joinDetails(subjectName, level)} {...cardProps} />
  );
}
