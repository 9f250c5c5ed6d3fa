import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { ControlledField } from '../../../components/ControlledField';
import { PickerField } from '../../../components/PickerField';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { evaluationStrings } from '../../../i18n/evaluations';
import { templateStrings } from '../../../i18n/templates';
import { getTemplatesQuery } from '../../../services/templatesApi';
import { joinDetails } from '../../../utils/text';
import { describeTemplate } from '../descriptions';
import { TEMPLATE_KINDS } from '../templateKinds';

function buildTemplateOption(template) {
  const { id, name, kind } = template;
  return {
    value: id,
    label: name,
    description: joinDetails(evaluationStrings.kinds[kind], describeTemplate(template)),
    icon: TEMPLATE_KINDS[kind].icon,
  };
}

/** The form's `templateId` field, offering the program's templates of `kinds`. */
export function TemplateField({ control, kinds, label, requiredMessage }) {
  const navigation = useNavigation();
  const query = useQuery(getTemplatesQuery());
  const templates = (query.data ?? []).filter((template) => kinds.includes(template.kind));

  return (
    <ControlledField
      control={control}
      name="templateId"
      rules={{ required: requiredMessage }}
      component={PickerField}
      label={label}
      icon={TEMPLATE_KINDS[kinds[0]].icon}
      query={query}
      options={templates.map(buildTemplateOption)}
      emptyMessage={templateStrings.emptyMessage}
      emptyAction={{
        label: templateStrings.create,
        onPress: () => navigation.navigate(ROUTE_NAMES.newTemplate),
      }}
    />
  );
}
