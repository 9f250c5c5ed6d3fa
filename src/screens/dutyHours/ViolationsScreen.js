import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { AtRiskList } from './components/AtRiskList';
import { TraineeFilterChip } from './components/TraineeFilterChip';
import { ViolationCard } from './components/ViolationCard';
import { ChipRow } from '../../components/ChipGroup';
import { PickerChip } from '../../components/PickerField';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { violationStrings } from '../../i18n/dutyHours';
import { getProgramForecastQuery, getProgramViolationsQuery } from '../../services/dutyHoursApi';
import { getAdminOverviewQuery } from '../../services/tasksApi';
import { buildOptions } from '../../utils/collections';

const NO_FILTER = { userId: null, rule: null };
const RULE_OPTIONS = Object.entries(violationStrings.rules).map(([value, { label }]) => ({
  value,
  label,
}));

function buildViewOptions(countsByView) {
  return buildOptions(violationStrings.views).map(({ value, label }) => ({
    value,
    label: countsByView[value] ? `${label} ${countsByView[value]}` : label,
  }));
}

export function ViolationsScreen() {
  const [view, setView] = useState('open');
  const [filter, setFilter] = useState(NO_FILTER);
  const { data: overview } = useQuery(getAdminOverviewQuery());
  const forecastQuery = useQuery(getProgramForecastQuery());

  const viewOptions = buildViewOptions({
    open: overview?.openViolationCount,
    atRisk: new Set(forecastQuery.data?.map((warning) => warning.userId)).size,
  });
  const clearFilter = filter.userId || filter.rule ? () => setFilter(NO_FILTER) : undefined;

  const toolbar = (
    <>
      <SegmentedControl options={viewOptions} value={view} onChange={setView} />
      <ChipRow>
        <TraineeFilterChip
          value={filter.userId}
          onChange={(userId) => setFilter({ ...filter, userId })}
        />
        <PickerChip
          title={violationStrings.rule}
          allLabel={violationStrings.allRules}
          options={RULE_OPTIONS}
          value={filter.rule}
          onChange={(rule) => setFilter({ ...filter, rule })}
        />
      </ChipRow>
    </>
  );

  return (
    <Screen title={violationStrings.title} toolbar={toolbar}>
      {view === 'atRisk' ? (
        <AtRiskList query={forecastQuery} filter={filter} onClearFilter={clearFilter} />
      ) : (
        <ViolationList key={view} view={view} filter={filter} onClearFilter={clearFilter} />
      )}
    </Screen>
  );
}

function ViolationList({ view, filter, onClearFilter }) {
  const query = useInfiniteQuery(
    getProgramViolationsQuery({ ...filter, reviewed: view === 'reviewed' }),
  );

  return (
    <QueryList
      query={query}
      hasCardItems
      renderItem={(violation) => <ViolationCard violation={violation} />}
      onClearFilter={onClearFilter}
      empty={{
        icon: 'shield-checkmark-outline',
        tone: 'success',
        ...violationStrings.emptyStates[view],
      }}
    />
  );
}
