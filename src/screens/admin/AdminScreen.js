import { useQuery } from '@tanstack/react-query';

import { DailyLinks, DataLinks, ProgramLinks } from './components/AdminLinks';
import { ReviewCounts } from './components/ReviewCounts';
import { SetupChecklist } from './components/SetupChecklist';
import { DeferredContent } from '../../components/DeferredContent';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { useSession } from '../../hooks/useSession';
import { commonStrings } from '../../i18n/common';
import { getAdminOverviewQuery } from '../../services/tasksApi';

export function AdminScreen() {
  const { user } = useSession();
  const query = useQuery(getAdminOverviewQuery());

  return (
    <Screen isTab eyebrow={user.programName} title={commonStrings.tabs.admin}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView
          query={query}
          skeleton={
            <>
              <Skeleton shape="tiles" />
              <Skeleton />
            </>
          }
        >
          {(overview) => (
            <>
              <SetupChecklist overview={overview} />
              <ReviewCounts overview={overview} />
              <DailyLinks overview={overview} />
              <ProgramLinks overview={overview} />
              <DeferredContent>
                <DataLinks />
              </DeferredContent>
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
