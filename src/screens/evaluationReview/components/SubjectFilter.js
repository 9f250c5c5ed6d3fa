import { ChipRow } from '../../../components/ChipGroup';
import { PickerChip } from '../../../components/PickerField';
import { usePeopleOptions } from '../../../hooks/usePeopleOptions';
import { useSession } from '../../../hooks/useSession';
import { reviewStrings } from '../../../i18n/evaluations';

/** Narrows a list of evaluations to the subject whose id is `value`. */
export function SubjectFilter({ value, onChange }) {
  const { user } = useSession();
  const { options } = usePeopleOptions({ excludedId: user.id });

  return (
    <ChipRow>
      <PickerChip
        title={reviewStrings.subject}
        allLabel={reviewStrings.anySubject}
        options={options}
        value={value}
        onChange={onChange}
      />
    </ChipRow>
  );
}
