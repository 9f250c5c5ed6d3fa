import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { selectIsOffline } from '../store/networkStore';

/**
 * Tracks the device's connection and foreground state, for `networkStore` and TanStack Query.
 *
 * @param {object} dependencies
 * @param {{ subscribe(listener: (isConnected: boolean) => void): () => void }} dependencies.networkMonitor
 * @param {import('zustand').StoreApi<object>} dependencies.networkStore
 * @param {() => void} dependencies.onSyncOpportunity
 *   Called on reconnect, and when the app enters or leaves the foreground.
 * @returns {() => void} Stops the tracking.
 */
export function watchConnectivity({ networkMonitor, networkStore, onSyncOpportunity }) {
  const unsubscribeFromStore = networkStore.subscribe((state, previousState) => {
    const isOffline = selectIsOffline(state);
    onlineManager.setOnline(!isOffline);
    if (!isOffline && selectIsOffline(previousState)) onSyncOpportunity();
  });

  const unsubscribeFromMonitor = networkMonitor.subscribe((isConnected) => {
    networkStore.setState({ isDisconnected: !isConnected, isServerUnreachable: false });
  });

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    onSyncOpportunity();
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromMonitor();
    appStateSubscription.remove();
  };
}
