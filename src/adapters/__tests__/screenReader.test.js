import { AccessibilityInfo } from 'react-native';

import { screenReader } from '../screenReader';

test('asks VoiceOver not to interrupt an announcement', () => {
  screenReader.announceMessage('Saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Saved',
    expect.objectContaining({ priority: 'high' }),
  );
});

test.each([
  { isEnabled: false, settingMs: 0, expectedMs: 7_000 },
  { isEnabled: true, settingMs: 0, expectedMs: 30_000 },
  { isEnabled: false, settingMs: 60_000, expectedMs: 60_000 },
])(
  'gives an action $expectedMs ms (screen reader: $isEnabled, system setting: $settingMs ms)',
  async ({ isEnabled, settingMs, expectedMs }) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isEnabled);
    AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementation(async (timeoutMs) =>
      Math.max(timeoutMs, settingMs),
    );

    expect(await screenReader.getActionTimeoutMs(7_000)).toBe(expectedMs);
  },
);
