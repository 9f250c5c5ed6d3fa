import { ConferenceStatusBadge, getStatusBadge } from './ConferenceStatusBadge';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { useSession } from '../../../hooks/useSession';
import { conferenceStrings } from '../../../i18n/conferences';
import { formatRelativeDate, formatTimeRange } from '../../../utils/dates';
import { formatProgress } from '../conferenceFormats';

export function ConferenceCard({ conference, now }) {
  const { title, topic, speaker, location, start, end, cmeCreditHours, programName } = conference;
  const isOtherProgram = useSession().user.programId !== conference.programId;
  const hasBadges = cmeCreditHours !== null || getStatusBadge(conference, now) !== null;

  return (
    <Card>
      {hasBadges && (
        <Row wrap>
          <ConferenceStatusBadge conference={conference} now={now} />
          {cmeCreditHours !== null && (
            <Badge tone="info" label={conferenceStrings.formatCredit(cmeCreditHours)} />
          )}
        </Row>
      )}
      <Column gap="xs">
        <AppText role="heading" variant="tabTitle">
          {title}
        </AppText>
        {topic !== null && (
          <AppText variant="input" color="textSecondary">
            {topic}
          </AppText>
        )}
      </Column>
      <DetailLine
        icon="time-outline"
        text={`${formatRelativeDate(start)}, ${formatTimeRange(start, end)}`}
        caption={formatProgress(conference, now)}
      />
      <DetailLine icon="location-outline" text={location} caption={conferenceStrings.location} />
      {speaker !== null && (
        <DetailLine icon="mic-outline" text={speaker} caption={conferenceStrings.speaker} />
      )}
      {isOtherProgram && (
        <DetailLine icon="business-outline" text={programName} caption={conferenceStrings.host} />
      )}
    </Card>
  );
}

function DetailLine({ icon, text, caption }) {
  return (
    <Row gap="md">
      <IconTile icon={icon} />
      <Column gap="none" fill>
        <AppText variant="bodyStrong">{text}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </Column>
    </Row>
  );
}
