import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useDesignTokens } from './useDesignTokens';
import { useServices } from './useServices';

/** Returns the pull-to-refresh control for `refetch`. A pull also sends any waiting writes. */
export function useRefreshControl(refetch) {
  const { colors } = useDesignTokens();
  const { syncQueue } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    syncQueue.retryAll();
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  );
}
