import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALES_BY_VARIANT, TEXT_VARIANTS } from '../constants/designTokens';
import { useFontScale } from '../hooks/useFontScale';
import { useStyles } from '../hooks/useStyles';
import { buildPropertyStyles, getToneColors } from '../utils/styles';

/** `color` is the name of a tone or of a colour token. `numberOfLines` grows with the text size. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  numberOfLines,
  style,
  ...textProps
}) {
  const colorStyle = useStyles(createColorStyles)[color];
  const fontScale = useFontScale();

  return (
    <Text
      maxFontSizeMultiplier={Math.min(fontScale, MAX_FONT_SCALES_BY_VARIANT[variant] ?? fontScale)}
      numberOfLines={numberOfLines && Math.round(numberOfLines * fontScale)}
      style={[styles.text, styles[variant], colorStyle, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});

const createColorStyles = ({ colors, tones }) =>
  buildPropertyStyles('color', { ...colors, ...getToneColors(tones, 'text') });
