import { useQuery } from '@tanstack/react-query';
import { Linking, Platform } from 'react-native';

import { CalendarFeedDetails } from './components/CalendarFeedDetails';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { useFeedback } from '../../hooks/useFeedback';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useServices } from '../../hooks/useServices';
import { calendarFeedStrings } from '../../i18n/schedules';
import {
  createCalendarFeed,
  getCalendarFeedQuery,
  revokeCalendarFeed,
} from '../../services/schedulesApi';

export function CalendarFeedScreen() {
  const { queryClient } = useServices();
  const { requestConfirmation } = useFeedback();
  const query = useQuery(getCalendarFeedQuery());
  const url = query.data?.url;

  const storeFeed = (feed) => queryClient.setQueryData(getCalendarFeedQuery().queryKey, feed);
  const creation = useServerMutation({
    sendRequest: createCalendarFeed,
    successMessage: url && calendarFeedStrings.replaced,
    onSuccess: storeFeed,
  });
  const revocation = useServerMutation({
    sendRequest: revokeCalendarFeed,
    successMessage: calendarFeedStrings.turnedOff,
    onSuccess: () => storeFeed({ url: null }),
  });

  async function confirmMutation(mutation, title, confirmLabel) {
    const message = calendarFeedStrings.revocationMessage;
    if (await requestConfirmation({ title, message, confirmLabel, isDestructive: true }))
      mutation.mutate();
  }

  const footer = url ? (
    <SubscriptionButtons url={url} />
  ) : (
    <Button
      label={calendarFeedStrings.turnOn}
      isBusy={creation.isPending}
      onPress={() => creation.mutate()}
    />
  );

  function renderFeed() {
    if (!url) {
      return (
        <EmptyState
          icon="calendar-outline"
          title={calendarFeedStrings.offTitle}
          message={calendarFeedStrings.offMessage}
        />
      );
    }

    const { replace, replaceTitle, turnOff, turnOffTitle } = calendarFeedStrings;
    return (
      <CalendarFeedDetails url={url}>
        <Row justify="space-between" wrap>
          <Button
            variant="text"
            label={replace}
            isBusy={creation.isPending}
            onPress={() => confirmMutation(creation, replaceTitle, replace)}
          />
          <Button
            variant="dangerText"
            label={turnOff}
            isBusy={revocation.isPending}
            onPress={() => confirmMutation(revocation, turnOffTitle, turnOff)}
          />
        </Row>
      </CalendarFeedDetails>
    );
  }

  return (
    <Screen title={calendarFeedStrings.title} footer={query.data && footer}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<Skeleton shape="cards" count={2} />}>
          {renderFeed}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

function SubscriptionButtons({ url }) {
  const { shareSheet } = useServices().adapters;
  const { showError } = useFeedback();
  // Android has no built-in handler for webcal links.
  const canSubscribe = Platform.OS === 'ios';

  return (
    <>
      {canSubscribe && (
        <Button
          icon="calendar-outline"
          label={calendarFeedStrings.subscribe}
          onPress={() => Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(showError)}
        />
      )}
      <Button
        variant={canSubscribe ? 'outlined' : 'filled'}
        icon="share-outline"
        label={calendarFeedStrings.share}
        onPress={() => shareSheet.shareText(url).catch(showError)}
      />
    </>
  );
}
