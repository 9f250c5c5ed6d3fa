import { AccessibilityInfo } from 'react-native';

// Long enough to move the screen reader's focus across a screen.
const SCREEN_READER_TIMEOUT_MS = 30_000;

/** VoiceOver and TalkBack. While they are off, announcing and focusing do nothing. */
export const screenReader = {
  /** @param {string} message */
  announceMessage(message) {
    // By default, VoiceOver drops an announcement when its focus moves, as it does after a save.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
      priority: 'high',
    });
  },

  /** @param {import('react-native').HostInstance} view */
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),

  /**
   * @param {number} defaultTimeoutMs
   * @returns {Promise<number>} How long this user needs a temporary control to stay.
   */
  async getActionTimeoutMs(defaultTimeoutMs) {
    const isEnabled = await AccessibilityInfo.isScreenReaderEnabled();
    return AccessibilityInfo.getRecommendedTimeoutMillis(
      isEnabled ? SCREEN_READER_TIMEOUT_MS : defaultTimeoutMs,
    );
  },
};
