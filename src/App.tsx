import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/adapters';
import { ToastHost } from '@/components/common/ToastHost';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { LocalizationProvider } from '@/components/LocalizationProvider';
import { StartupError } from '@/components/StartupError';
import { AppRuntimeContext } from '@/hooks/useAppRuntime';
import { useStartup } from '@/hooks/useStartup';
import { useTheme } from '@/hooks/useTheme';
import { AppNavigation } from '@/navigation/AppNavigation';

void preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
}

export function App({ adapters }: AppProps): ReactElement {
  const { colors } = useTheme();
  const { state, retry } = useStartup(adapters);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <LocalizationProvider>
          <ErrorBoundary onError={adapters.crashReporter.reportError}>
            {state.status === 'failed' && <StartupError error={state.error} onRetry={retry} />}
            {state.status === 'ready' && (
              <AppRuntimeContext value={state.runtime}>
                <QueryClientProvider client={state.runtime.queryClient}>
                  <AppNavigation />
                  <ToastHost />
                </QueryClientProvider>
              </AppRuntimeContext>
            )}
          </ErrorBoundary>
        </LocalizationProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
