import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { PickerRow } from './components/PickerRow';
import { ThresholdCard } from './components/ThresholdCard';
import { ThresholdRow } from './components/ThresholdRow';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { usePeopleOptions } from '../../hooks/usePeopleOptions';
import { useSession } from '../../hooks/useSession';
import { competencyStrings } from '../../i18n/competency';
import { getCompetencyReportsQuery } from '../../services/competencyApi';
import { formatRoles } from '../../utils/people';
import { joinDetails } from '../../utils/text';

export function CompetencyReportScreen({ navigation, route }) {
  const { user, isAdmin, isTrainee } = useSession();
  const [userId, setUserId] = useState(route.params?.userId ?? (isTrainee ? user.id : null));
  const { people, options, query } = usePeopleOptions({ includesInstitution: true });
  const person = people.find(({ id }) => id === userId);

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
        <ScrollBody>
          <RowGroup>{personRow}</RowGroup>
          <EmptyState
            icon="ribbon-outline"
            title={competencyStrings.noPersonTitle}
            message={competencyStrings.noPersonMessage}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

function PersonRow({ person, picker }) {
  const placeholder = picker.value ? competencyStrings.person : competencyStrings.choosePerson;

  return (
    <PickerRow
      icon="person-outline"
      leading={person && <Avatar name={person.displayName} />}
      title={person?.displayName ?? placeholder}
      subtitle={person && joinDetails(person.programName, formatRoles(person))}
      picker={{ title: competencyStrings.person, ...picker }}
    />
  );
}

function ReportList({ userId, initialTypeId, personRow }) {
  const [typeId, setTypeId] = useState(initialTypeId);
  const listRef = useRef(null);
  // Other people's logs publish no change to this user, so a cached report may be out of date.
  const query = useQuery({ ...getCompetencyReportsQuery(userId), staleTime: 0 });

  const reports = query.data ?? [];
  const selectedReport = reports.find((report) => report.procedureTypeId === typeId);

  function selectReport(report) {
    setTypeId(report.procedureTypeId);
    listRef.current.scrollToOffset({ offset: 0 });
  }

  const header = (
    <>
      <RowGroup>
        {personRow}
        {reports.length > 0 && (
          <PickerRow
            icon="medkit-outline"
            title={selectedReport?.procedureType ?? competencyStrings.chooseProcedure}
            subtitle={selectedReport && competencyStrings.procedure}
            picker={{
              title: competencyStrings.procedure,
              options: reports.map((report) => ({
                value: report.procedureTypeId,
                label: report.procedureType,
              })),
              value: selectedReport?.procedureTypeId,
              onChange: setTypeId,
            }}
          />
        )}
      </RowGroup>
      {selectedReport && <ThresholdCard report={selectedReport} />}
    </>
  );

  return (
    <QueryList
      ref={listRef}
      query={query}
      items={query.data?.filter((report) => report !== selectedReport)}
      header={header}
      getKey={(report) => report.procedureTypeId}
      getSectionTitle={() =>
        selectedReport ? competencyStrings.otherProcedures : competencyStrings.allProcedures
      }
      renderItem={(report) => <ThresholdRow report={report} onPress={() => selectReport(report)} />}
      empty={{
        icon: 'ribbon-outline',
        title: competencyStrings.noTypesTitle,
        message: competencyStrings.noTypesMessage,
      }}
      {...(selectedReport && { ListEmptyComponent: null })}
    />
  );
}
