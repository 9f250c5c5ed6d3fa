import { createStore } from 'zustand';

export function createFeedbackStore() {
  return createStore(() => ({ snackbar: null, confirmation: null }));
}
