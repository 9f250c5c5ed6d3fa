import { useQuery } from '@tanstack/react-query';

import { TemplateEditor } from './components/TemplateEditor';
import { buildTemplateValues } from './templateValues';
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen';
import { STARTER_TEMPLATES } from '../../i18n/starterTemplates';
import { templateStrings } from '../../i18n/templates';
import { getTemplateQuery } from '../../services/templatesApi';

export function TemplateEditorScreen({ route }) {
  const { id, isCopy, starterId, kind } = route.params;

  if (id) return <StoredTemplateEditor id={id} isCopy={isCopy} />;
  return (
    <TemplateEditor defaultValues={buildTemplateValues(STARTER_TEMPLATES[starterId] ?? { kind })} />
  );
}

function StoredTemplateEditor({ id, isCopy }) {
  const query = useQuery(getTemplateQuery(id));
  if (!query.data)
    return <QueryFallbackScreen isModal title={templateStrings.form} query={query} />;

  const values = buildTemplateValues(query.data);
  if (!isCopy) return <TemplateEditor templateId={id} defaultValues={values} />;
  return (
    <TemplateEditor
      defaultValues={{ ...values, name: templateStrings.formatCopyName(values.name) }}
    />
  );
}
