import { AccountActions } from './components/AccountActions';
import { MemberRecordLinks } from './components/MemberRecordLinks';
import { ProfileCard } from './components/ProfileCard';
import { TrainingRecordLinks } from './components/TrainingRecordLinks';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { USER_ROLES } from '../../constants/roles';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useListedRecordQuery } from '../../hooks/useListedRecordQuery';
import { useSession } from '../../hooks/useSession';
import { commonStrings } from '../../i18n/common';
import { peopleStrings } from '../../i18n/people';
import { getMemberQuery } from '../../services/membersApi';
import { holdsRole } from '../../utils/people';

/** Graduates who stay on as faculty no longer hold the trainee role, and still have records. */
function hasTrainingRecords(member) {
  return holdsRole(member, USER_ROLES.trainee) || Boolean(member.graduatedAt);
}

export function PersonScreen({ route, navigation }) {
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
        <QueryView query={query}>{(member) => <MemberSections member={member} />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}

function MemberSections({ member }) {
  const { user } = useSession();
  const isOwnAccount = member.id === user.id;
  const needsSetup = member.isActive && !member.hasPassword;

  return (
    <>
      <ProfileCard
        member={member}
        canMessage={member.isActive && member.hasPassword && !isOwnAccount}
      />
      {needsSetup && <AccountActions member={member} />}
      {hasTrainingRecords(member) && <TrainingRecordLinks member={member} />}
      <MemberRecordLinks member={member} />
      {!needsSetup && !isOwnAccount && <AccountActions member={member} />}
    </>
  );
}
