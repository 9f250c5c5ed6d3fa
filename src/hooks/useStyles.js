import { StyleSheet } from 'react-native';

import { useDesignTokens } from './useDesignTokens';
import { DARK_TOKENS, LIGHT_TOKENS } from '../constants/designTokens';

const styleCaches = new Map([
  [LIGHT_TOKENS, new WeakMap()],
  [DARK_TOKENS, new WeakMap()],
]);

function getStyles(createStyles, tokens) {
  const cache = styleCaches.get(tokens);
  if (!cache.has(createStyles)) cache.set(createStyles, StyleSheet.create(createStyles(tokens)));
  return cache.get(createStyles);
}

/** Returns `createStyles(tokens)` for the current theme, built once for all instances. */
export function useStyles(createStyles) {
  return getStyles(createStyles, useDesignTokens());
}
