import Svg, { G, Path, Rect } from 'react-native-svg';

import logo from '../constants/logo.json';
import { useDesignTokens } from '../hooks/useDesignTokens';

export function Logo({ size }) {
  const { colors } = useDesignTokens();

  return (
    <Svg width={size} height={size} viewBox={logo.viewBox} aria-hidden>
      <Rect width="100%" height="100%" rx={logo.cornerRadius} fill={colors.brand} />
      <G fill="none" stroke={colors.onFill} strokeLinecap="round" strokeLinejoin="round">
        <Path d={logo.letterPath} strokeWidth={logo.letterStrokeWidth} />
        <Path d={logo.checkPath} strokeWidth={logo.checkStrokeWidth} />
      </G>
    </Svg>
  );
}
