import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../constants/designTokens';
import { useStyles } from '../hooks/useStyles';
import { buildPropertyStyles, getToneColors } from '../utils/styles';

/** `color` is the name of a tone or of a colour token. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}) {
  const colorStyle = useStyles(createColorStyles)[color];

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, styles[variant], colorStyle, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});

const createColorStyles = ({ colors, tones }) =>
  buildPropertyStyles('color', { ...colors, ...getToneColors(tones, 'text') });
