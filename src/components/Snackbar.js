import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../constants/designTokens';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useServices } from '../hooks/useServices';
import { useStyles } from '../hooks/useStyles';
import { commonStrings } from '../i18n/common';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

function describeSnackbar({ message, action }) {
  return action ? commonStrings.formatAvailableAction(message, action.label) : message;
}

async function getDurationMs({ action, isError }, screenReader) {
  if (action) return screenReader.getActionTimeoutMs(LONG_DURATION_MS);
  return isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
}

export function Snackbar() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { adapters, feedbackStore } = useServices();
  const { screenReader } = adapters;
  const snackbar = useStore(feedbackStore, (state) => state.snackbar);

  useEffect(() => {
    if (!snackbar) return undefined;
    screenReader.announceMessage(describeSnackbar(snackbar));

    const hideSnackbar = () => feedbackStore.setState({ snackbar: null });
    const timeoutIdPromise = getDurationMs(snackbar, screenReader).then((durationMs) =>
      setTimeout(hideSnackbar, durationMs),
    );
    return () => timeoutIdPromise.then(clearTimeout);
  }, [feedbackStore, screenReader, snackbar]);

  if (!snackbar) return null;
  const { message, action, isError } = snackbar;

  function runAction() {
    feedbackStore.setState({ snackbar: null });
    action.onPress();
  }

  return (
    <Row
      testID="snackbar"
      style={[styles.snackbar, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}
    >
      <View style={styles.message}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'onPanelAccent' : 'onFill'}
        />
        <AppText role={isError ? 'alert' : 'status'} variant="label" color="onFill">
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="bodyStrong" color="onPanelAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  snackbar: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.panel,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    pointerEvents: 'none',
  },
  action: { justifyContent: 'center' },
});
