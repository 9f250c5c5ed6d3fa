import { Text } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../constants/designTokens';
import { useColor } from '../hooks/useDesignTokens';

/** `color` is the name of a tone or of a colour token. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}) {
  const ownStyle = {
    color: useColor(color),
    textAlign: isCentered ? 'center' : undefined,
    flexShrink: 1,
  };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], ownStyle, style]}
      {...textProps}
    />
  );
}
