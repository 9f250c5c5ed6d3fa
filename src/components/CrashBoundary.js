import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { EmptyState } from './EmptyState';
import { ScrollBody } from './ScrollBody';
import { useServices } from '../hooks/useServices';
import { useStyles } from '../hooks/useStyles';
import { crashStrings } from '../i18n/crash';

/** Tags crash reports with the user's id, reports render errors, and offers to recover. */
export function CrashBoundary({ children }) {
  const { adapters, queryClient, sessionStore } = useServices();
  const { crashReporter } = adapters;
  const userId = useStore(sessionStore, (state) => state.user?.id ?? null);

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  function handleError(error) {
    crashReporter.recordError(error);
    SplashScreen.hide();
    // If cached data caused the error, it would otherwise cause it again at every start.
    queryClient.refetchQueries();
  }

  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}

function RecoveryScreen({ resetErrorBoundary }) {
  const styles = useStyles(createStyles);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={crashStrings.title}
          message={crashStrings.message}
          action={{ label: crashStrings.recover, variant: 'filled', onPress: resetErrorBoundary }}
        />
      </ScrollBody>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
});
