import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { SPACE } from '../../../constants/designTokens';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { leaveStrings, violationStrings } from '../../../i18n/dutyHours';

export function DutyLinks() {
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <Row wrap>
        <Button
          fill
          variant="text"
          icon="warning-outline"
          label={violationStrings.link}
          onPress={() => navigation.navigate(ROUTE_NAMES.ownViolations)}
        />
        <Button
          fill
          variant="text"
          icon="airplane-outline"
          label={leaveStrings.title}
          onPress={() => navigation.navigate(ROUTE_NAMES.leavePeriods)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.xs } });
