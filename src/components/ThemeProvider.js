import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { FontScaleProvider } from './FontScaleProvider';
import { DARK_TOKENS, LIGHT_TOKENS } from '../constants/designTokens';
import { DesignTokensContext } from '../hooks/useDesignTokens';
import { useServices } from '../hooks/useServices';

export function ThemeProvider({ children }) {
  const systemTheme = useColorScheme();
  const preferredTheme = useStore(useServices().preferencesStore, (state) => state.theme);
  const isDark = (preferredTheme === 'system' ? systemTheme : preferredTheme) === 'dark';

  return (
    <DesignTokensContext value={isDark ? DARK_TOKENS : LIGHT_TOKENS}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <FontScaleProvider>{children}</FontScaleProvider>
    </DesignTokensContext>
  );
}
