import { useRef } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACE } from '../constants/designTokens';
import { useColor } from '../hooks/useDesignTokens';
import { useStyles } from '../hooks/useStyles';

const LABEL_COLORS = {
  filled: 'onFill',
  destructive: 'onFill',
  tonal: 'accent',
  outlined: 'textPrimary',
  text: 'accent',
  dangerText: 'danger',
};

/** Ignores presses while `isBusy`, and while the promise that `onPress` returned is pending. */
export function Button({
  label,
  icon,
  variant = 'filled',
  isSmall = false,
  fill = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const color = LABEL_COLORS[variant];
  const indicatorColor = useColor(color);
  const isHandlingPressRef = useRef(false);
  const hasSmallLabel = isSmall || variant === 'text' || variant === 'dangerText';

  async function handlePress() {
    if (isBusy || isHandlingPressRef.current) return;

    isHandlingPressRef.current = true;
    try {
      await onPress();
    } finally {
      isHandlingPressRef.current = false;
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[styles.button, styles[variant], isSmall && styles.small, fill && styles.fill, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={indicatorColor} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <AppText variant={hasSmallLabel ? 'bodyStrong' : 'button'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  small: { minHeight: MIN_TARGET_SIZE },
  fill: { flexGrow: 1 },
  filled: { backgroundColor: colors.buttonFill },
  destructive: { backgroundColor: colors.dangerFill },
  tonal: { backgroundColor: tones.accent.tint },
  outlined: { borderWidth: 1, borderColor: colors.controlBorder, backgroundColor: colors.card },
  text: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 0 },
  dangerText: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 0 },
});
