import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE, SPACE } from '../../../constants/designTokens';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { feedbackStrings } from '../../../i18n/feedback';
import { getFeedbackContactsQuery } from '../../../services/feedbackApi';
import { formatShortName } from '../../../utils/people';

/** The trainees that the user last worked with, each one tap from their feedback forms. */
export function GiveFeedbackShortcuts() {
  const navigation = useNavigation();
  const columnCount = useIsCompact() ? 3 : 4;
  const trainees = useQuery(getFeedbackContactsQuery()).data ?? [];
  const startFeedback = (subjectId) =>
    navigation.navigate(ROUTE_NAMES.startFeedback, { subjectId });

  if (trainees.length === 0) {
    return (
      <RowGroup>
        <LinkRow
          icon="chatbox-ellipses-outline"
          tone="accent"
          title={feedbackStrings.giveTitle}
          subtitle={feedbackStrings.giveHint}
          routeName={ROUTE_NAMES.startFeedback}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <SectionHeader
        title={feedbackStrings.giveTitle}
        action={{ label: feedbackStrings.otherTrainee, onPress: () => startFeedback() }}
      />
      <Card style={styles.card}>
        <Grid columnCount={columnCount} gap="none">
          {trainees.slice(0, columnCount).map(({ id, displayName }) => (
            <Touchable
              key={id}
              aria-label={feedbackStrings.formatGiveTo(displayName)}
              onPress={() => startFeedback(id)}
              style={styles.trainee}
            >
              <Avatar name={displayName} size={MIN_TARGET_SIZE} />
              <AppText variant="badge" numberOfLines={1}>
                {formatShortName(displayName)}
              </AppText>
            </Touchable>
          ))}
        </Grid>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.xs },
  trainee: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
});
