import { useInfiniteQuery } from '@tanstack/react-query';

import { RequestRow } from './components/RequestRow';
import { Button } from '../../components/Button';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { feedbackStrings } from '../../i18n/feedback';
import { getFeedbackRequestsQuery } from '../../services/feedbackApi';

export function FeedbackRequestsScreen({ navigation }) {
  const query = useInfiniteQuery(getFeedbackRequestsQuery());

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
        renderItem={(request) => <RequestRow request={request} />}
        empty={{
          icon: 'chatbox-ellipses-outline',
          title: feedbackStrings.requestsEmptyTitle,
          message: feedbackStrings.requestsEmptyMessage,
        }}
      />
    </Screen>
  );
}
