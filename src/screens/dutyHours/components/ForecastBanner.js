import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { Banner } from '../../../components/Banner';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useSession } from '../../../hooks/useSession';
import { forecastStrings } from '../../../i18n/dutyHours';
import { getOwnForecastQuery } from '../../../services/dutyHoursApi';
import { formatWarning } from '../findings';

/** The user's soonest forecast warning. It opens the screen that lists all of them. */
export function ForecastBanner() {
  const navigation = useNavigation();
  const { user } = useSession();
  const { data: warnings = [] } = useQuery(getOwnForecastQuery());
  const [warning, ...laterWarnings] = warnings;
  if (!warning) return null;

  return (
    <Banner
      tone="warning"
      icon="trending-up"
      message={formatWarning(warning, user.id)}
      detail={laterWarnings.length > 0 && forecastStrings.formatMoreCount(laterWarnings.length)}
      onPress={() => navigation.navigate(ROUTE_NAMES.ownViolations)}
    />
  );
}
