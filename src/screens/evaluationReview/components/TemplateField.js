import { useQuery } from '@tanstack/react-query';

import { ControlledField } from '../../../components/ControlledField';
import { PickerField } from '../../../components/PickerField';
import { evaluationStrings, reviewStrings } from '../../../i18n/evaluations';
import { taskStrings } from '../../../i18n/tasks';
import { getTemplatesQuery } from '../../../services/templatesApi';
import { joinDetails } from '../../../utils/text';

function buildTemplateOption({ id, name, kind, questions, isAnonymous }) {
  const description = joinDetails(
    evaluationStrings.kinds[kind],
    taskStrings.formatQuestionCount(questions.length),
    isAnonymous && evaluationStrings.anonymous,
  );
  return { value: id, label: name, description, icon: 'document-text-outline' };
}

/** The form's `templateId` field, offering the program's templates of `kinds`. */
export function TemplateField({ control, kinds }) {
  const query = useQuery(getTemplatesQuery());
  const templates = (query.data ?? []).filter((template) => kinds.includes(template.kind));

  return (
    <ControlledField
      control={control}
      name="templateId"
      rules={{ required: reviewStrings.formRequired }}
      component={PickerField}
      label={reviewStrings.form}
      icon="document-text-outline"
      query={query}
      options={templates.map(buildTemplateOption)}
      emptyMessage={reviewStrings.noForms}
    />
  );
}
