import { useQuery } from '@tanstack/react-query';

import { ControlledField } from '../../../components/ControlledField';
import { PickerField } from '../../../components/PickerField';
import { TextField } from '../../../components/TextField';
import { programConferenceStrings } from '../../../i18n/conferences';
import { getTemplatesQuery } from '../../../services/templatesApi';
import { parseCreditHours } from '../conferenceForm';

function validateCreditHours(text) {
  return parseCreditHours(text) > 0 || programConferenceStrings.creditHoursInvalid;
}

/** The fields of the conference form that appear when it offers CME credit. */
export function CmeFields({ control }) {
  const templatesQuery = useQuery(getTemplatesQuery());
  const options = (templatesQuery.data ?? [])
    .filter((template) => template.kind === 'cme')
    .map(({ id, name }) => ({ value: id, label: name, icon: 'document-text-outline' }));

  return (
    <>
      <ControlledField
        control={control}
        name="cmeTemplateId"
        rules={{ required: programConferenceStrings.cmeFormRequired }}
        component={PickerField}
        icon="document-text-outline"
        label={programConferenceStrings.cmeForm}
        query={templatesQuery}
        options={options}
        emptyMessage={programConferenceStrings.noCmeForms}
      />
      <ControlledField
        control={control}
        name="cmeCreditHours"
        rules={{ validate: validateCreditHours }}
        component={TextField}
        icon="school-outline"
        label={programConferenceStrings.creditHours}
        inputMode="decimal"
      />
    </>
  );
}
