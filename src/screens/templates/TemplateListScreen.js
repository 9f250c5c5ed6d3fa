import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { describeTemplate } from './descriptions';
import { TEMPLATE_KINDS } from './templateKinds';
import { Button } from '../../components/Button';
import { LinkRow } from '../../components/LinkRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SearchField } from '../../components/TextField';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { templateStrings } from '../../i18n/templates';
import { getTemplatesQuery } from '../../services/templatesApi';
import { filterBySearch } from '../../utils/text';

const MIN_SEARCHABLE_TEMPLATE_COUNT = 8;
const ARCHIVE_OPTIONS = [
  { value: false, label: templateStrings.active },
  { value: true, label: templateStrings.archived },
];
const ACTIVE_EMPTY_STATE = {
  icon: 'documents-outline',
  title: templateStrings.emptyTitle,
  message: templateStrings.emptyMessage,
};
const ARCHIVED_EMPTY_STATE = {
  icon: 'archive-outline',
  tone: 'neutral',
  title: templateStrings.archivedEmptyTitle,
  message: templateStrings.archivedEmptyMessage,
};

function sortByKind(templates) {
  return Object.keys(TEMPLATE_KINDS).flatMap((kind) =>
    templates.filter((template) => template.kind === kind),
  );
}

export function TemplateListScreen({ navigation }) {
  const [isArchived, setIsArchived] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useQuery({ ...getTemplatesQuery({ isArchived }), select: sortByKind });
  const isSearchable = searchText !== '' || query.data?.length >= MIN_SEARCHABLE_TEMPLATE_COUNT;

  return (
    <Screen
      title={templateStrings.title}
      footer={
        <Button
          icon="add"
          label={templateStrings.create}
          onPress={() => navigation.navigate(ROUTE_NAMES.newTemplate)}
        />
      }
      toolbar={
        <>
          <SegmentedControl options={ARCHIVE_OPTIONS} value={isArchived} onChange={setIsArchived} />
          {isSearchable && <SearchField value={searchText} onChange={setSearchText} />}
        </>
      }
    >
      <QueryList
        query={query}
        items={query.data && filterBySearch(query.data, searchText, (template) => template.name)}
        hasMinorSections
        getSectionTitle={(template) => templateStrings.kinds[template.kind].plural}
        renderItem={(template) => (
          <LinkRow
            {...TEMPLATE_KINDS[template.kind]}
            title={template.name}
            subtitle={describeTemplate(template)}
            routeName={ROUTE_NAMES.template}
            params={{ id: template.id }}
          />
        )}
        onClearFilter={searchText ? () => setSearchText('') : undefined}
        empty={isArchived ? ARCHIVED_EMPTY_STATE : ACTIVE_EMPTY_STATE}
      />
    </Screen>
  );
}
