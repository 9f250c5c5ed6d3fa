import { createContext, useContext } from 'react';

import { LIGHT_TOKENS } from '../constants/designTokens';

export const DesignTokensContext = createContext(LIGHT_TOKENS);

export function useDesignTokens() {
  return useContext(DesignTokensContext);
}

/** Resolves the name of a tone ("danger") or of a colour token ("textMuted"). */
export function useColor(name) {
  const { colors, tones } = useDesignTokens();
  return tones[name]?.text ?? colors[name];
}
