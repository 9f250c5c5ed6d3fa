export function HomeFeedbackShortcuts() {
  return null;
}
