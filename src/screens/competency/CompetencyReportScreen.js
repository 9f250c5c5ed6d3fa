import { useState } from 'react';

import { PersonList } from './components/PersonList';
import { PickerRow } from './components/PickerRow';
import { ReportList } from './components/ReportList';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useSession } from '../../hooks/useSession';
import { competencyStrings } from '../../i18n/competency';
import { formatRoles } from '../../utils/people';
import { joinDetails } from '../../utils/text';

export function CompetencyReportScreen({ navigation, route }) {
  const { user, isAdmin, isTrainee } = useSession();
  const [userId, setUserId] = useState(route.params?.userId ?? (isTrainee ? user.id : null));
  const { people, options, query } = usePeopleOptions({ includesInstitution: true });
  const person = userId === user.id ? user : people.find(({ id }) => id === userId);

  const personRow = (
    <PersonRow person={person} picker={{ options, query, value: userId, onChange: setUserId }} />
  );
  const canReadLogs = isAdmin && person?.programId === user.programId;
  const openLogs = () =>
    navigation.navigate(ROUTE_NAMES.personLogs, { userId, displayName: person.displayName });

  return (
    <Screen
      title={competencyStrings.title}
      headerRight={
        canReadLogs && (
          <Button variant="text" label={competencyStrings.viewLogs} onPress={openLogs} />
        )
      }
    >
      {userId ? (
        <ReportList
          userId={userId}
          initialTypeId={route.params?.procedureTypeId}
          personRow={personRow}
        />
      ) : (
        <PersonList people={people} query={query} onChoose={setUserId} />
      )}
    </Screen>
  );
}

function PersonRow({ person, picker }) {
  return (
    <PickerRow
      icon="person-outline"
      leading={person && <Avatar name={person.displayName} />}
      title={person?.displayName ?? competencyStrings.person}
      subtitle={person && joinDetails(person.programName, formatRoles(person))}
      picker={{ title: competencyStrings.person, ...picker }}
    />
  );
}
