import { useQuery } from '@tanstack/react-query';

import { groupByCompetency } from './competencies';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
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

  return (
    <Screen
      title={subcompetencyStrings.title}
      footer={
        <Row gap="md" wrap>
          <Button
            variant="outlined"
            icon="cloud-upload-outline"
            label={subcompetencyStrings.importFile}
            onPress={() => navigation.navigate(ROUTE_NAMES.imports, { kind: 'subcompetencies' })}
          />
          <Button
            fill
            icon="add"
            label={subcompetencyStrings.add}
            onPress={() => navigation.navigate(ROUTE_NAMES.subcompetencyForm)}
          />
        </Row>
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
        empty={{
          icon: 'stats-chart-outline',
          title: subcompetencyStrings.emptyTitle,
          message: subcompetencyStrings.emptyMessage,
        }}
      />
    </Screen>
  );
}
