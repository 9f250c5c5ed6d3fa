import { useNavigation } from '@react-navigation/native';

import { CountTile } from '../../../components/CountTile';
import { Grid } from '../../../components/Layout';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { adminStrings } from '../../../i18n/admin';

export function ReviewCounts({ overview }) {
  const { navigate } = useNavigation();
  const reviewQueue = overview.flaggedCount > 0 ? 'flagged' : 'completed';

  return (
    <Grid columnCount={2}>
      <CountTile
        count={overview.inboxCount}
        label={adminStrings.inbox}
        icon="file-tray-full-outline"
        tone="accent"
        onPress={() => navigate(ROUTE_NAMES.directorInbox)}
      />
      <CountTile
        count={overview.flaggedCount}
        label={adminStrings.evaluationReview}
        icon="flag-outline"
        tone="violet"
        onPress={() => navigate(ROUTE_NAMES.evaluationReview, { queue: reviewQueue })}
      />
      <CountTile
        count={overview.openViolationCount}
        label={adminStrings.violations}
        icon="warning-outline"
        tone="danger"
        onPress={() => navigate(ROUTE_NAMES.violations)}
      />
      <CountTile
        count={overview.pendingDutyEntryCount}
        label={adminStrings.hoursToVerify}
        icon="time-outline"
        tone="info"
        onPress={() => navigate(ROUTE_NAMES.hourVerification)}
      />
    </Grid>
  );
}
