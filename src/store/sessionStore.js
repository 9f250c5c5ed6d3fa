import { createStore } from 'zustand';

export function createSessionStore() {
  return createStore(() => ({
    isRestoring: true,
    user: null,
    // The `institutionCode` and `username` of a session that ended without a sign-out.
    expiredIdentity: null,
  }));
}
