import { createContext, useContext } from 'react';

export const FontScaleContext = createContext(1);

/** Returns the factor by which the phone's text size setting enlarges this subtree's text. */
export function useFontScale() {
  return useContext(FontScaleContext);
}
