import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { programConferenceStrings } from '../../../i18n/conferences';

export function ManagementLinks({ conference: { id, isCancelled } }) {
  return (
    <>
      <SectionHeader title={programConferenceStrings.manage} />
      <RowGroup>
        {!isCancelled && (
          <LinkRow
            tone="accent"
            icon="qr-code-outline"
            title={programConferenceStrings.code}
            subtitle={programConferenceStrings.codeHint}
            routeName={ROUTE_NAMES.conferenceCode}
            params={{ id }}
          />
        )}
        <LinkRow
          tone="success"
          icon="people-outline"
          title={programConferenceStrings.attendance}
          subtitle={programConferenceStrings.attendanceHint}
          routeName={ROUTE_NAMES.conferenceAttendance}
          params={{ id }}
        />
      </RowGroup>
    </>
  );
}
