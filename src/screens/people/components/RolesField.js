import { Chip, ChipRow } from '../../../components/ChipGroup';
import { FieldFrame } from '../../../components/FieldFrame';
import { USER_ROLES } from '../../../constants/roles';
import { commonStrings } from '../../../i18n/common';
import { peopleStrings } from '../../../i18n/people';
import { toggleValue } from '../../../utils/collections';

export function RolesField({ value, error, onChange }) {
  const hint = value.includes(USER_ROLES.admin) ? peopleStrings.adminHint : undefined;

  return (
    <FieldFrame label={peopleStrings.roles} hint={hint} error={error}>
      <ChipRow wrap>
        {Object.values(USER_ROLES).map((role) => (
          <Chip
            key={role}
            role="checkbox"
            aria-checked={value.includes(role)}
            label={commonStrings.roles[role]}
            icon={value.includes(role) ? 'checkmark' : 'add'}
            isSelected={value.includes(role)}
            onPress={() => onChange(toggleValue(value, role))}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
