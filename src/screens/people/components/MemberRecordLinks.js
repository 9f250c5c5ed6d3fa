import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { USER_ROLES } from '../../../constants/roles';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useSession } from '../../../hooks/useSession';
import { peopleStrings } from '../../../i18n/people';
import { holdsRole } from '../../../utils/people';

export function MemberRecordLinks({ member }) {
  const { user } = useSession();
  const params = { userId: member.id, userName: member.displayName };

  return (
    <>
      <SectionHeader title={peopleStrings.records} />
      <RowGroup>
        <LinkRow
          icon="document-text-outline"
          title={peopleStrings.evaluations}
          // On evaluations about themselves, an administrator has only a subject's rights.
          routeName={
            member.id === user.id ? ROUTE_NAMES.evaluationHistory : ROUTE_NAMES.personEvaluations
          }
          params={params}
        />
        <LinkRow
          icon="checkbox-outline"
          title={peopleStrings.attendance}
          routeName={ROUTE_NAMES.attendanceHistory}
          params={params}
        />
        {!holdsRole(member, USER_ROLES.trainee) && (
          <LinkRow
            icon="school-outline"
            title={peopleStrings.cmeCredits}
            routeName={ROUTE_NAMES.cmeHistory}
            params={params}
          />
        )}
        <LinkRow
          icon="folder-open-outline"
          title={peopleStrings.portfolio}
          routeName={ROUTE_NAMES.portfolio}
          params={params}
        />
      </RowGroup>
    </>
  );
}
