import { useQuery } from '@tanstack/react-query';

import { Button } from '../../components/Button';
import { LinkRow } from '../../components/LinkRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { procedureTypeStrings } from '../../i18n/competency';
import { getProcedureTypesQuery } from '../../services/competencyApi';
import { moveMatchesLast } from '../../utils/collections';

function moveArchivedTypesLast(types) {
  return moveMatchesLast(types, (type) => type.isArchived);
}

export function ProcedureTypesScreen({ navigation }) {
  const query = useQuery({ ...getProcedureTypesQuery(), select: moveArchivedTypesLast });

  return (
    <Screen
      title={procedureTypeStrings.title}
      footer={
        <Button
          icon="add"
          label={procedureTypeStrings.add}
          onPress={() => navigation.navigate(ROUTE_NAMES.procedureTypeForm)}
        />
      }
    >
      <QueryList
        query={query}
        getSectionTitle={(type) => (type.isArchived ? procedureTypeStrings.archived : null)}
        renderItem={({ id, name, requiredCount, isArchived }) => (
          <LinkRow
            icon={isArchived ? 'archive-outline' : 'medkit-outline'}
            tone={isArchived ? 'neutral' : 'accent'}
            title={name}
            subtitle={procedureTypeStrings.formatRequiredCount(requiredCount)}
            routeName={ROUTE_NAMES.procedureTypeForm}
            params={{ id }}
          />
        )}
        empty={{
          icon: 'medkit-outline',
          title: procedureTypeStrings.emptyTitle,
          message: procedureTypeStrings.emptyMessage,
        }}
      />
    </Screen>
  );
}
