import { AccountStatusBadge } from './AccountStatusBadge';
import { Avatar } from '../../../components/Avatar';
import { LinkRow } from '../../../components/LinkRow';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { formatRoles } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';

export function MemberRow({ member }) {
  return (
    <LinkRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={joinDetails(formatRoles(member), member.username)}
      routeName={ROUTE_NAMES.person}
      params={{ id: member.id }}
    >
      <AccountStatusBadge member={member} />
    </LinkRow>
  );
}
