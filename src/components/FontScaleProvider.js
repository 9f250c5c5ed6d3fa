import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../constants/designTokens';
import { FontScaleContext } from '../hooks/useFontScale';

/** Lets the text in `children` follow the phone's text size setting up to `maxFontScale`. */
export function FontScaleProvider({ maxFontScale = MAX_FONT_SCALE, children }) {
  const { fontScale } = useWindowDimensions();
  const limitedFontScale = Math.max(1, Math.min(fontScale, maxFontScale));
  return <FontScaleContext value={limitedFontScale}>{children}</FontScaleContext>;
}
