import { useNavigation } from '@react-navigation/native';

import { ActionPanel } from '../../../components/ActionPanel';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { checkInStrings } from '../../../i18n/conferences';
import { joinDetails } from '../../../utils/text';
import { formatProgress } from '../conferenceFormats';

/** Home's panel for the schedule `entry` of a conference whose check-in is open. */
export function CheckInPanel({ entry, now }) {
  const navigation = useNavigation();
  const openScanner = () =>
    navigation.navigate(ROUTE_NAMES.checkIn, { conferenceId: entry.sessionId });

  return (
    <ActionPanel
      eyebrow={checkInStrings.isOpen}
      title={entry.title}
      subtitle={joinDetails(formatProgress(entry, now), entry.location)}
      action={{ label: checkInStrings.checkIn, icon: 'qr-code-outline', onPress: openScanner }}
    />
  );
}
