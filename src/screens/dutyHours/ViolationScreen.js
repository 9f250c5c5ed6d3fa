import { ViolationCard } from './components/ViolationCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { useListedRecordQuery } from '../../hooks/useListedRecordQuery';
import { violationStrings } from '../../i18n/dutyHours';
import { getViolationQuery } from '../../services/dutyHoursApi';

export function ViolationScreen({ route }) {
  const query = useListedRecordQuery(getViolationQuery(route.params.id));

  return (
    <Screen title={violationStrings.detailTitle}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<Skeleton shape="cards" count={1} />}>
          {(violation) => <ViolationCard violation={violation} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
