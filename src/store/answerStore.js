import { createStore } from 'zustand';

/**
 * Holds an open form's answers by question id. Each question subscribes to its own, so a keystroke
 * renders neither the form nor its list.
 *
 * @param {Record<string, string | number | undefined>} initialAnswers
 */
export function createAnswerStore(initialAnswers) {
  return createStore(() => initialAnswers);
}
