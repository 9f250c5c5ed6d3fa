import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { SPACE } from '../../../constants/designTokens';
import { ROUTE_NAMES } from '../../../constants/routeNames';
import { feedbackStrings } from '../../../i18n/feedback';
import { formatDate, formatDueDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const STATUS_TONES = { waiting: 'info', completed: 'success', declined: 'warning' };
const READABLE_STATUSES = ['completed', 'declined'];

export function RequestRow({ request }) {
  const { id, title, evaluatorName, status, declineReason, observedOn, dueAt } = request;
  const navigation = useNavigation();
  const openEvaluation = () => navigation.navigate(ROUTE_NAMES.evaluation, { id });

  return (
    <ListRow
      leading={<Avatar name={evaluatorName} />}
      title={evaluatorName}
      subtitle={joinDetails(
        title,
        status === 'waiting' ? formatDueDate(dueAt) : formatDate(observedOn),
      )}
      onPress={READABLE_STATUSES.includes(status) ? openEvaluation : undefined}
    >
      <Column gap="xs" align="flex-start" style={styles.status}>
        <Badge tone={STATUS_TONES[status]} label={feedbackStrings.requestStatuses[status]} />
        {declineReason && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            “{declineReason}”
          </AppText>
        )}
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: SPACE.xs },
});
