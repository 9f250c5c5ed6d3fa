import { useIsFocused } from '@react-navigation/native';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { commonStrings } from '../i18n/common';
import { getErrorMessage } from '../services/errors';

/**
 * Renders `children(data)` once there is data, and otherwise the loading, offline or error state.
 * Pass `data` when it is not `query.data` itself, as with queued changes merged in.
 */
export function QueryView({ query, data = query.data, skeleton, children }) {
  if (data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;

  return (
    <>
      {hasRefetchError(query) && <RefetchErrorBanner query={query} />}
      {children(data)}
    </>
  );
}

export function QueryFallback({ query, skeleton = <Skeleton /> }) {
  return query.isError && !query.isFetching ? <LoadErrorState query={query} /> : skeleton;
}

function describeLoadError(error) {
  if (error.isOffline) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title: commonStrings.offlineTitle,
      message: commonStrings.offlineMessage,
    };
  }
  return {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: commonStrings.loadFailedTitle,
    message: getErrorMessage(error),
  };
}

function LoadErrorState({ query }) {
  const description = describeLoadError(query.error);
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && description.title, description.message);

  const action = { label: commonStrings.retry, onPress: () => query.refetch() };
  return <EmptyState {...description} action={action} />;
}

/** Being offline does not count, because the connection banner already says so. */
export function hasRefetchError(query) {
  return query.isError && !query.error.isOffline;
}

export function RefetchErrorBanner({ query }) {
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={getErrorMessage(query.error)}
      detail={commonStrings.retry}
      onPress={() => query.refetch()}
    />
  );
}
