import { useInfiniteQuery } from '@tanstack/react-query';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { LinkRow } from '../../../components/LinkRow';
import { QueryList } from '../../../components/QueryList';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { commonStrings } from '../../../i18n/common';
import { hourVerificationStrings } from '../../../i18n/dutyHours';
import { getMissingHoursQuery } from '../../../services/dutyHoursApi';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

function formatTraineeStatus({ pgyLevel, lastEntryEnd }) {
  return joinDetails(
    pgyLevel && commonStrings.formatPgyLevel(pgyLevel),
    lastEntryEnd
      ? hourVerificationStrings.formatLastLogged(formatDate(lastEntryEnd))
      : hourVerificationStrings.neverLogged,
  );
}

export function MissingHoursList() {
  const query = useInfiniteQuery(getMissingHoursQuery());

  return (
    <QueryList
      query={query}
      hasMinorSections
      getSectionTitle={() => hourVerificationStrings.missingTitle}
      renderItem={(trainee) => (
        <LinkRow
          leading={<Avatar name={trainee.displayName} />}
          title={trainee.displayName}
          subtitle={formatTraineeStatus(trainee)}
          trailing={
            trainee.isOnLeave && <Badge tone="info" label={hourVerificationStrings.onLeave} />
          }
          routeName={ROUTE_NAMES.personHours}
          params={{ userId: trainee.id }}
        />
      )}
      empty={{
        icon: 'checkmark-done',
        tone: 'success',
        title: hourVerificationStrings.missingEmptyTitle,
        message: hourVerificationStrings.missingEmptyMessage,
      }}
    />
  );
}
