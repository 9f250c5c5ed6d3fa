import { describeTemplate } from './descriptions';
import { TEMPLATE_KINDS } from './templateKinds';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { STARTER_TEMPLATES } from '../../i18n/starterTemplates';
import { templateStrings } from '../../i18n/templates';

export function NewTemplateScreen({ navigation }) {
  const openEditor = (params) => navigation.replace(ROUTE_NAMES.templateEditor, params);

  return (
    <Screen isModal title={templateStrings.newTitle}>
      <ScrollBody>
        <SectionHeader title={templateStrings.blankSection} />
        <RowGroup>
          {Object.entries(templateStrings.kinds).map(([kind, { label, hint }]) => (
            <ListRow
              key={kind}
              {...TEMPLATE_KINDS[kind]}
              title={label}
              subtitle={hint}
              onPress={() => openEditor({ kind })}
            />
          ))}
        </RowGroup>

        <SectionHeader title={templateStrings.starterSection} />
        <RowGroup>
          {Object.entries(STARTER_TEMPLATES).map(([starterId, starter]) => (
            <ListRow
              key={starterId}
              {...TEMPLATE_KINDS[starter.kind]}
              title={starter.name}
              subtitle={describeTemplate(starter)}
              onPress={() => openEditor({ starterId })}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
