import { useInfiniteQuery } from '@tanstack/react-query';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { feedbackStrings } from '../../i18n/feedback';
import { getFeedbackRequestsQuery } from '../../services/feedbackApi';
import { formatDate, formatDueDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const STATUS_TONES = { waiting: 'info', completed: 'success', declined: 'warning' };
const READABLE_STATUSES = ['completed', 'declined'];

export function FeedbackRequestsScreen({ navigation }) {
  const query = useInfiniteQuery(getFeedbackRequestsQuery());

  function renderRequest({ id, title, evaluatorName, status, declineReason, observedOn, dueAt }) {
    const openEvaluation = () => navigation.navigate(ROUTE_NAMES.evaluation, { id });
    return (
      <ListRow
        leading={<Avatar name={evaluatorName} />}
        title={evaluatorName}
        subtitle={joinDetails(
          title,
          status === 'waiting' ? formatDueDate(dueAt) : formatDate(observedOn),
        )}
        trailing={
          <Badge tone={STATUS_TONES[status]} label={feedbackStrings.requestStatuses[status]} />
        }
        onPress={READABLE_STATUSES.includes(status) ? openEvaluation : undefined}
      >
        {declineReason && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            “{declineReason}”
          </AppText>
        )}
      </ListRow>
    );
  }

  return (
    <Screen
      title={feedbackStrings.requestsTitle}
      footer={
        <Button
          icon="add"
          label={feedbackStrings.requestTitle}
          onPress={() => navigation.navigate(ROUTE_NAMES.requestFeedback)}
        />
      }
    >
      <QueryList
        query={query}
        renderItem={renderRequest}
        empty={{
          icon: 'chatbox-ellipses-outline',
          title: feedbackStrings.requestsEmptyTitle,
          message: feedbackStrings.requestsEmptyMessage,
        }}
      />
    </Screen>
  );
}
