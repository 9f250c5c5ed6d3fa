import { useQuery } from '@tanstack/react-query';

import { AttendanceFooter } from './components/AttendanceFooter';
import { AttendanceNotice } from './components/AttendanceNotice';
import { CancelConferenceButton } from './components/CancelConferenceButton';
import { ConferenceCard } from './components/ConferenceCard';
import { ManagementLinks } from './components/ManagementLinks';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSession } from '../../hooks/useSession';
import { commonStrings } from '../../i18n/common';
import { conferenceStrings } from '../../i18n/conferences';
import { getConferenceQuery } from '../../services/conferencesApi';
import { ConferenceHandouts } from '../documents/components/ConferenceHandouts';

export function ConferenceScreen({ navigation, route }) {
  const { user, isAdmin } = useSession();
  const now = useCurrentTime();
  const query = useQuery(getConferenceQuery(route.params.id));
  const conference = query.data;
  const isScheduled = conference?.isCancelled === false;
  const canManage = isAdmin && conference?.programId === user.programId;
  const canEdit = canManage && isScheduled;
  const openForm = () => navigation.navigate(ROUTE_NAMES.conferenceForm, { conference });

  return (
    <Screen
      title={conferenceStrings.title}
      headerRight={
        canEdit && <Button variant="text" label={commonStrings.edit} onPress={openForm} />
      }
      footer={isScheduled && <AttendanceFooter conference={conference} now={now} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<Skeleton shape="cards" count={2} />}>
          {() => (
            <>
              <AttendanceNotice conference={conference} />
              <ConferenceCard conference={conference} now={now} />
              {canManage && <ManagementLinks conference={conference} />}
              <ConferenceHandouts conferenceId={conference.id} canManage={canManage} />
              {canEdit && <CancelConferenceButton conference={conference} />}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
