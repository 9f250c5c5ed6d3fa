import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { ConfirmationModal } from './src/components/ConfirmationModal';
import { CrashBoundary } from './src/components/CrashBoundary';
import { Snackbar } from './src/components/Snackbar';
import { SyncAnnouncer } from './src/components/SyncAnnouncer';
import { ThemeProvider } from './src/components/ThemeProvider';
import { createServices } from './src/createServices';
import { ServicesContext } from './src/hooks/useServices';
import { AppNavigator } from './src/navigation/AppNavigator';

const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** `adapters` are the device capabilities; each entry point hands in its own. */
export function App({ adapters, navigationRef }) {
  const [services] = useState(() => createServices(adapters));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => services.startServices(), [services]);

  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <CrashBoundary>
              <AppNavigator navigationRef={navigationRef} />
            </CrashBoundary>
            <Snackbar />
            <SyncAnnouncer />
            <ConfirmationModal />
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
