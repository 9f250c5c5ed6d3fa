import { useInfiniteQuery } from '@tanstack/react-query';

import { ConferenceStatusBadge } from './ConferenceStatusBadge';
import { DateTile } from './DateTile';
import { RateBar } from './RateBar';
import { LinkRow } from '../../../components/LinkRow';
import { QueryList } from '../../../components/QueryList';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { attendanceStrings, cmeStrings, programConferenceStrings } from '../../../i18n/conferences';
import { getManagedConferencesQuery } from '../../../services/conferencesApi';
import { formatMonth, formatWeekdayTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

/** The program's conferences of `period`. A row opens `routeName` with the conference's id. */
export function ManagedConferenceList({ period, routeName, emptyAction }) {
  const now = useCurrentTime();
  const query = useInfiniteQuery(getManagedConferencesQuery(period));

  function renderConference(conference) {
    const { id, title, start, location, attendedTraineeCount, expectedTraineeCount } = conference;
    const showsRate = period === 'held' && expectedTraineeCount > 0;
    const detail = showsRate
      ? attendanceStrings.formatTraineeCount(attendedTraineeCount, expectedTraineeCount)
      : joinDetails(location, conference.cmeTemplateId && cmeStrings.shortTitle);

    return (
      <LinkRow
        leading={<DateTile date={start} tone={now.isSame(start, 'day') ? 'accent' : 'neutral'} />}
        title={title}
        subtitle={joinDetails(formatWeekdayTime(start), detail)}
        routeName={routeName}
        params={{ id }}
      >
        {showsRate && (
          <RateBar
            attendedCount={attendedTraineeCount}
            expectedCount={expectedTraineeCount}
            label={attendanceStrings.traineeRate}
          />
        )}
        {/* This list shows the conference's status, not the administrator's own attendance. */}
        <ConferenceStatusBadge conference={{ ...conference, attendedAt: null }} now={now} isInRow />
      </LinkRow>
    );
  }

  return (
    <QueryList
      query={query}
      hasMinorSections
      getSectionTitle={(conference) => formatMonth(conference.start)}
      renderItem={renderConference}
      empty={{
        icon: 'easel-outline',
        title: programConferenceStrings.emptyTitles[period],
        message: programConferenceStrings.emptyMessage,
        action: emptyAction,
      }}
    />
  );
}
