import { PickerField } from './PickerField';
import { usePeopleOptions } from '../hooks/usePeopleOptions';

/** Picks the id of one person, or with `isMultiple` of several. See `usePeopleOptions`. */
export function PeopleField({
  personRole,
  includesInstitution,
  excludedId,
  isMultiple = false,
  ...fieldProps
}) {
  const { options, groups, query } = usePeopleOptions({
    role: personRole,
    includesInstitution,
    excludedId,
  });

  return (
    <PickerField
      icon={isMultiple ? 'people-outline' : 'person-outline'}
      options={options}
      groups={isMultiple ? groups : undefined}
      query={query}
      isMultiple={isMultiple}
      {...fieldProps}
    />
  );
}
