import { useNavigation } from '@react-navigation/native';

import { AccountStatusBadge } from './AccountStatusBadge';
import { LabeledValue } from './LabeledValue';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card, Inset } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { adminStrings } from '../../../i18n/admin';
import { peopleStrings } from '../../../i18n/people';
import { formatRoles } from '../../../utils/people';

export function ProfileCard({ member, canMessage }) {
  const navigation = useNavigation();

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
      {canMessage && (
        <Button
          isSmall
          variant="tonal"
          icon="chatbubbles-outline"
          label={adminStrings.sendMessage}
          onPress={() => navigation.navigate(ROUTE_NAMES.composeMessage, { toIds: [member.id] })}
        />
      )}
    </Card>
  );
}
