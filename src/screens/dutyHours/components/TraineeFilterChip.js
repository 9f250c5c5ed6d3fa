import { PickerChip } from '../../../components/PickerField';
import { USER_ROLES } from '../../../constants/roles';
import { usePeopleOptions } from '../../../hooks/usePeopleOptions';
import { useSession } from '../../../hooks/useSession';
import { commonStrings } from '../../../i18n/common';
import { hourVerificationStrings } from '../../../i18n/dutyHours';

export function TraineeFilterChip({ value, onChange }) {
  const { user } = useSession();
  const { options, query } = usePeopleOptions({ role: USER_ROLES.trainee, excludedId: user.id });

  return (
    <PickerChip
      title={hourVerificationStrings.person}
      allLabel={commonStrings.groups.everyone}
      options={options}
      query={query}
      value={value}
      onChange={onChange}
    />
  );
}
