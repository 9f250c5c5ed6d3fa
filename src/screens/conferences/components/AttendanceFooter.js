import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { Footnote } from '../../../components/Footnote';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { checkInStrings, conferenceStrings } from '../../../i18n/conferences';
import { formatDateTime, formatTime } from '../../../utils/dates';
import { isUnfinished } from '../../../utils/evaluations';
import { isCheckInOpen } from '../checkInWindow';

function describeWindow({ checkInWindow: { opensAt, closesAt } }, now) {
  if (now.isBefore(opensAt)) return checkInStrings.formatOpensAt(formatDateTime(opensAt));
  if (now.isAfter(closesAt)) return checkInStrings.formatClosedAt(formatDateTime(closesAt));
  return checkInStrings.formatClosesAt(formatTime(closesAt));
}

/** The user's next step at `conference`: checking in, or its CME evaluation. */
export function AttendanceFooter({ conference, now }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isOpen = isCheckInOpen(conference, now);
  const openScanner = () =>
    navigation.navigate(ROUTE_NAMES.checkIn, { conferenceId: conference.id });

  if (isUnfinished({ status: conference.cmeEvaluationStatus })) {
    return (
      <Button
        label={conferenceStrings.completeCme}
        onPress={() =>
          navigation.navigate(ROUTE_NAMES.evaluation, { id: conference.cmeEvaluationId })
        }
      />
    );
  }
  if (conference.attendedAt) {
    return (
      <Button
        variant="outlined"
        icon="qr-code-outline"
        label={checkInStrings.scanAnother}
        onPress={() => navigation.navigate(ROUTE_NAMES.checkIn)}
      />
    );
  }

  // The button works outside the window too, because the phone's clock may be wrong.
  return (
    <>
      <Footnote>
        {isOpen && isOffline ? checkInStrings.needsConnection : describeWindow(conference, now)}
      </Footnote>
      <Button
        variant={isOpen ? 'filled' : 'outlined'}
        icon="qr-code-outline"
        label={checkInStrings.checkIn}
        onPress={openScanner}
      />
    </>
  );
}
