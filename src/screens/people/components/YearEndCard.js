import { Badge } from '../../../components/Badge';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { ReviewCard } from '../../../components/ReviewCard';
import { USER_ROLES } from '../../../constants/roles';
import { academicYearStrings } from '../../../i18n/people';
import { buildOptions } from '../../../utils/collections';
import { formatRoles } from '../../../utils/people';
import { YEAR_END_ACTIONS } from '../yearEndDecisions';

function describeOutcome({ roles, pgyLevel }, action) {
  if (action === YEAR_END_ACTIONS.advance) return academicYearStrings.formatAdvance(pgyLevel);
  if (action === YEAR_END_ACTIONS.hold) {
    return pgyLevel ? academicYearStrings.formatHold(pgyLevel) : academicYearStrings.noChange;
  }

  const keptRoles = roles.filter((role) => role !== USER_ROLES.trainee);
  if (keptRoles.length === 0) return academicYearStrings.deactivation;
  return academicYearStrings.formatKeptRoles(formatRoles({ roles: keptRoles }));
}

export function YearEndCard({ trainee, action, onChange }) {
  const options = buildOptions(academicYearStrings.actions)
    .filter(({ value }) => trainee.canAdvance || value !== YEAR_END_ACTIONS.advance)
    .map((option) => ({
      ...option,
      spokenLabel: academicYearStrings.formatActionLabel(option.label, trainee.displayName),
    }));

  return (
    <ReviewCard
      personName={trainee.displayName}
      subtitle={describeOutcome(trainee, action)}
      badge={trainee.isNewAccount && <Badge tone="info" label={academicYearStrings.newAccount} />}
    >
      <ChoiceGroup options={options} value={action} onChange={onChange} />
    </ReviewCard>
  );
}
