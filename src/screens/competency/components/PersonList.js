import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { QueryList } from '../../../components/QueryList';
import { SearchField } from '../../../components/TextField';
import { USER_ROLES } from '../../../constants/roles';
import { useSession } from '../../../hooks/useSession';
import { commonStrings } from '../../../i18n/common';
import { competencyStrings } from '../../../i18n/competency';
import { moveMatchesLast } from '../../../utils/collections';
import { formatRoles, holdsRole } from '../../../utils/people';
import { filterBySearch, joinDetails } from '../../../utils/text';

function isTrainee(person) {
  return holdsRole(person, USER_ROLES.trainee);
}

function getSectionTitle(person) {
  return isTrainee(person) ? commonStrings.groups.trainee : competencyStrings.otherPeople;
}

/** A searchable list of `people`, trainees first. `onChoose` receives a person's id. */
export function PersonList({ people, query, onChoose }) {
  const { user } = useSession();
  const [searchText, setSearchText] = useState('');
  const matchingPeople = filterBySearch(people, searchText, (person) => person.displayName);

  function renderPerson(person) {
    const otherProgramName = person.programId !== user.programId && person.programName;

    return (
      <ListRow
        leading={<Avatar name={person.displayName} />}
        title={person.displayName}
        subtitle={joinDetails(formatRoles(person), otherProgramName)}
        onPress={() => onChoose(person.id)}
      />
    );
  }

  return (
    <QueryList
      query={query}
      items={query.data && moveMatchesLast(matchingPeople, (person) => !isTrainee(person))}
      header={
        <>
          <AppText color="textSecondary">{competencyStrings.choosePersonHint}</AppText>
          <SearchField value={searchText} onChange={setSearchText} />
        </>
      }
      hasMinorSections
      getSectionTitle={getSectionTitle}
      renderItem={renderPerson}
      keyboardDismissMode="on-drag"
      // The list always holds the user, so only a search can empty it.
      onClearFilter={() => setSearchText('')}
    />
  );
}
