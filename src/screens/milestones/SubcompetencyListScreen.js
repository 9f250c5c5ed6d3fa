import { useQuery } from '@tanstack/react-query';

import { groupByCompetency } from './competencies';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LinkRow } from '../../components/LinkRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { subcompetencyStrings } from '../../i18n/milestones';
import { getSubcompetenciesQuery } from '../../services/milestonesApi';
import { joinDetails } from '../../utils/text';

function buildRows(subcompetencies) {
  const sections = [
    ...groupByCompetency(subcompetencies.filter((subcompetency) => !subcompetency.isArchived)),
    {
      name: subcompetencyStrings.archivedSection,
      members: subcompetencies.filter((subcompetency) => subcompetency.isArchived),
    },
  ];
  return sections.flatMap(({ name, members }) =>
    members.map((member) => ({ ...member, sectionTitle: name })),
  );
}

export function SubcompetencyListScreen({ navigation }) {
  const query = useQuery({ ...getSubcompetenciesQuery(), select: buildRows });
  const openNewForm = () => navigation.navigate(ROUTE_NAMES.subcompetencyForm);

  return (
    <Screen
      title={subcompetencyStrings.title}
      headerRight={
        <IconButton
          icon="add"
          color="accent"
          label={subcompetencyStrings.add}
          onPress={openNewForm}
        />
      }
    >
      <QueryList
        query={query}
        hasMinorSections
        getSectionTitle={(row) => row.sectionTitle}
        renderItem={({ id, code, title, levelDescriptions }) => (
          <LinkRow
            title={title}
            subtitle={joinDetails(
              code,
              levelDescriptions.length === 0 && subcompetencyStrings.noDescriptions,
            )}
            routeName={ROUTE_NAMES.subcompetencyForm}
            params={{ id }}
          />
        )}
        ListFooterComponent={
          query.data && (
            <Button
              variant="text"
              icon="cloud-upload-outline"
              label={subcompetencyStrings.importFile}
              onPress={() => navigation.navigate(ROUTE_NAMES.imports, { kind: 'subcompetencies' })}
            />
          )
        }
        empty={{
          icon: 'stats-chart-outline',
          title: subcompetencyStrings.emptyTitle,
          message: subcompetencyStrings.emptyMessage,
          action: { label: subcompetencyStrings.addFirst, onPress: openNewForm },
        }}
      />
    </Screen>
  );
}
