import { Avatar } from '../../components/Avatar';
import { LinkRow } from '../../components/LinkRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { commonStrings } from '../../i18n/common';
import { milestoneStrings } from '../../i18n/milestones';

function getSectionTitle({ pgyLevel }) {
  return pgyLevel ? commonStrings.formatPgyLevel(pgyLevel) : commonStrings.groups.trainee;
}

/** The program's trainees by year, from which an administrator opens a report. */
export function TraineeMilestonesScreen({ navigation }) {
  const { people, query } = usePeopleOptions({ role: USER_ROLES.trainee });
  const trainees = [...people].sort((first, second) => first.pgyLevel - second.pgyLevel);

  return (
    <Screen title={milestoneStrings.title}>
      <QueryList
        query={query}
        items={query.data && trainees}
        hasMinorSections
        getSectionTitle={getSectionTitle}
        renderItem={({ id, displayName }) => (
          <LinkRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            routeName={ROUTE_NAMES.milestones}
            params={{ userId: id }}
          />
        )}
        empty={{
          icon: 'people-outline',
          title: milestoneStrings.noTraineesTitle,
          message: milestoneStrings.noTraineesMessage,
          action: {
            label: milestoneStrings.addTrainees,
            onPress: () => navigation.navigate(ROUTE_NAMES.people),
          },
        }}
      />
    </Screen>
  );
}
