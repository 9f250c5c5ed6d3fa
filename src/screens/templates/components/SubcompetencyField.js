import { useController } from 'react-hook-form';

import { PickerField } from '../../../components/PickerField';
import { questionEditorStrings } from '../../../i18n/templates';
import { joinDetails } from '../../../utils/text';

const NOT_LINKED_OPTION = { value: null, label: questionEditorStrings.notLinked };

/** Links a milestone question to a subcompetency, whose title fills in a blank question. */
export function SubcompetencyField({ form, query }) {
  const { field } = useController({ control: form.control, name: 'subcompetencyId' });
  const options = (query.data ?? [])
    .filter(({ id, isArchived }) => !isArchived || id === field.value)
    .map(({ id, code, title, competency }) => ({
      value: id,
      label: title,
      description: joinDetails(code, competency),
    }));
  const isProgramEmpty = query.isSuccess && options.length === 0;

  function linkSubcompetency(id) {
    field.onChange(id);
    if (id && form.getValues('text').trim() === '') {
      form.setValue('text', options.find((option) => option.value === id).label, {
        shouldValidate: true,
      });
    }
  }

  return (
    <PickerField
      label={questionEditorStrings.subcompetency}
      hint={
        isProgramEmpty
          ? questionEditorStrings.noSubcompetencies
          : questionEditorStrings.subcompetencyHint
      }
      icon="stats-chart-outline"
      query={query}
      options={query.data ? [NOT_LINKED_OPTION, ...options] : []}
      value={field.value}
      onChange={linkSubcompetency}
    />
  );
}
