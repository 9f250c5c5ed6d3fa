import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { HomeSkeleton } from './components/HomeSkeleton';
import { RecordLinks } from './components/RecordLinks';
import { RejectedLogs } from './components/RejectedLogs';
import { Shortcuts } from './components/Shortcuts';
import { TaskCounts } from './components/TaskCounts';
import { UrgentAction } from './components/UrgentAction';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Touchable } from '../../components/Touchable';
import { MIN_TARGET_SIZE } from '../../constants/designTokens';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useToday } from '../../hooks/useCurrentTime';
import { useSession } from '../../hooks/useSession';
import { homeStrings } from '../../i18n/home';
import { getHomeQuery } from '../../services/homeApi';
import { formatShortName } from '../../utils/people';
import { ForecastBanner } from '../dutyHours/components/ForecastBanner';
import { SuggestionsLink } from '../dutyHours/components/SuggestionsLink';
import { HomeFeedbackShortcuts } from '../feedback/components/HomeFeedbackShortcuts';
import { NotificationButton } from '../notifications/components/NotificationButton';
import { TodaySchedule } from '../schedules/components/TodaySchedule';

export function HomeScreen({ navigation }) {
  const { user, isTrainee } = useSession();
  const today = useToday();
  const query = useQuery(getHomeQuery());

  return (
    <Screen
      isTab
      eyebrow={dayjs(today).format('dddd, MMMM D')}
      title={homeStrings.formatGreeting(formatShortName(user.displayName))}
      headerRight={
        <Row>
          <NotificationButton />
          <Touchable
            aria-label={homeStrings.settings}
            onPress={() => navigation.navigate(ROUTE_NAMES.accountSettings)}
          >
            <Avatar name={user.displayName} size={MIN_TARGET_SIZE} />
          </Touchable>
        </Row>
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<HomeSkeleton />}>
          {(home) => (
            <>
              <UrgentAction home={home} />
              {isTrainee && <ForecastBanner />}
              <TaskCounts counts={home.counts} />
              {isTrainee && <SuggestionsLink />}
              {isTrainee && <RejectedLogs />}
            </>
          )}
        </QueryView>
        <Shortcuts />
        {!isTrainee && <HomeFeedbackShortcuts />}
        {query.data && <TodaySchedule home={query.data} />}
        {isTrainee && <HomeFeedbackShortcuts />}
        <RecordLinks />
      </ScrollBody>
    </Screen>
  );
}
