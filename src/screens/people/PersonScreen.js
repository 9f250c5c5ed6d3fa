import { AccountActions } from './components/AccountActions';
import { AccountStatusBadge } from './components/AccountStatusBadge';
import { LabeledValue } from './components/LabeledValue';
import { MemberRecordLinks } from './components/MemberRecordLinks';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card, Inset } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useListedRecordQuery } from '../../hooks/useListedRecordQuery';
import { useSession } from '../../hooks/useSession';
import { commonStrings } from '../../i18n/common';
import { peopleStrings } from '../../i18n/people';
import { getMemberQuery } from '../../services/membersApi';
import { formatRoles } from '../../utils/people';

export function PersonScreen({ route, navigation }) {
  const { user } = useSession();
  const query = useListedRecordQuery(getMemberQuery(route.params.id));

  return (
    <Screen
      title={peopleStrings.person}
      headerRight={
        query.data && (
          <Button
            variant="text"
            label={commonStrings.edit}
            onPress={() => navigation.navigate(ROUTE_NAMES.personForm, { member: query.data })}
          />
        )
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {(member) => (
            <>
              <ProfileCard member={member} />
              <MemberRecordLinks member={member} />
              {member.id !== user.id && <AccountActions member={member} />}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

function ProfileCard({ member }) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={member.displayName} size={52} />
        <Column gap="none" fill>
          <AppText variant="section">{member.displayName}</AppText>
          <AppText color="textMuted">{formatRoles(member)}</AppText>
          <AccountStatusBadge member={member} />
        </Column>
      </Row>
      <Inset gap="sm">
        <LabeledValue label={peopleStrings.username} value={member.username} />
        <LabeledValue label={peopleStrings.email} value={member.email ?? peopleStrings.noEmail} />
      </Inset>
    </Card>
  );
}
