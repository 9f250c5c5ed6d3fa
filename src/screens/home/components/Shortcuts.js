import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Grid } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { SPACE } from '../../../constants/designTokens';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useSession } from '../../../hooks/useSession';
import { homeStrings } from '../../../i18n/home';

export function Shortcuts() {
  const { isTrainee } = useSession();
  const isCompact = useIsCompact();

  return (
    <Card gap="none" style={styles.card}>
      <Grid columnCount={isCompact ? 2 : 4} gap="none">
        {isTrainee ? (
          <Shortcut
            icon="stats-chart-outline"
            label={homeStrings.milestones}
            routeName={ROUTE_NAMES.milestones}
          />
        ) : (
          <Shortcut
            icon="school-outline"
            label={homeStrings.cme}
            routeName={ROUTE_NAMES.cmeHistory}
          />
        )}
        <Shortcut
          icon="ribbon-outline"
          label={homeStrings.competency}
          routeName={ROUTE_NAMES.competencyReport}
        />
        <Shortcut
          icon="folder-open-outline"
          label={homeStrings.portfolio}
          routeName={ROUTE_NAMES.portfolio}
        />
        <Shortcut
          icon="chatbubbles-outline"
          label={homeStrings.messages}
          routeName={ROUTE_NAMES.threads}
        />
      </Grid>
    </Card>
  );
}

function Shortcut({ icon, label, routeName }) {
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate(routeName)} style={styles.shortcut}>
      <Icon name={icon} size={23} color="accent" />
      <AppText variant="badge">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.xs },
  shortcut: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
});
