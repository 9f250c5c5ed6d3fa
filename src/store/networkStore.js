import { createStore } from 'zustand';

export function createNetworkStore() {
  return createStore(() => ({
    // Reported by the device.
    isDisconnected: false,
    // The latest request got no response from our API.
    isServerUnreachable: false,
  }));
}

export function selectIsOffline(state) {
  return state.isDisconnected || state.isServerUnreachable;
}
