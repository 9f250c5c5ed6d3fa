import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { ForecastNotice } from './components/ForecastNotice';
import { ViolationCard } from './components/ViolationCard';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { violationStrings } from '../../i18n/dutyHours';
import { getOwnForecastQuery, getOwnViolationsQuery } from '../../services/dutyHoursApi';

export function OwnViolationsScreen() {
  const query = useInfiniteQuery(getOwnViolationsQuery());
  const { data: warnings = [] } = useQuery(getOwnForecastQuery());

  return (
    <Screen title={violationStrings.ownTitle}>
      <QueryList
        query={query}
        hasCardItems
        header={warnings.length > 0 && <ForecastNotice warnings={warnings} />}
        renderItem={(violation) => <ViolationCard violation={violation} />}
        empty={{
          icon: 'shield-checkmark-outline',
          tone: 'success',
          title: violationStrings.ownEmptyTitle,
          message: violationStrings.ownEmptyMessage,
        }}
      />
    </Screen>
  );
}
