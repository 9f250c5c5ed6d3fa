import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { MemberRow } from './components/MemberRow';
import { RosterActions } from './components/RosterActions';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/TextField';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { commonStrings } from '../../i18n/common';
import { peopleStrings } from '../../i18n/people';
import { getMembersQuery } from '../../services/membersApi';

const ESTIMATED_HEADER_HEIGHT = 150;
const DEFAULT_FILTER = { value: 'active', label: peopleStrings.active, params: { isActive: true } };
const FILTERS = [
  DEFAULT_FILTER,
  {
    value: 'notSetUp',
    label: peopleStrings.notSetUp,
    params: { isActive: true, hasPassword: false },
  },
  ...Object.values(USER_ROLES).map((role) => ({
    value: role,
    label: commonStrings.groups[role],
    params: { isActive: true, role },
  })),
  { value: 'deactivated', label: peopleStrings.deactivated, params: { isActive: false } },
];

export function PeopleScreen({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const [filterValue, setFilterValue] = useState(DEFAULT_FILTER.value);
  const { params } = FILTERS.find((filter) => filter.value === filterValue);
  const search = searchText.trim() || null;
  const isFiltered = search !== null || filterValue !== DEFAULT_FILTER.value;
  const query = useInfiniteQuery({
    ...getMembersQuery({ ...params, search }),
    placeholderData: keepPreviousData,
  });

  function clearFilter() {
    setSearchText('');
    setFilterValue(DEFAULT_FILTER.value);
  }

  return (
    <Screen
      title={peopleStrings.title}
      toolbar={
        <>
          <SearchField
            placeholder={peopleStrings.search}
            value={searchText}
            onChange={setSearchText}
          />
          <ChipGroup isFilter options={FILTERS} value={filterValue} onChange={setFilterValue} />
        </>
      }
      footer={
        <Button
          icon="person-add-outline"
          label={peopleStrings.addPerson}
          onPress={() => navigation.navigate(ROUTE_NAMES.personForm)}
        />
      }
    >
      <QueryList
        query={query}
        header={
          !isFiltered && (
            <RosterActions isOnlyMember={query.data?.length === 1 && !query.isPlaceholderData} />
          )
        }
        estimatedHeaderHeight={ESTIMATED_HEADER_HEIGHT}
        renderItem={(member) => <MemberRow member={member} />}
        empty={{
          icon: 'people-outline',
          title: peopleStrings.emptyTitle,
          message: peopleStrings.emptyMessage,
        }}
        onClearFilter={isFiltered && clearFilter}
      />
    </Screen>
  );
}
