import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from './src/hooks/system/queryClient';
import { AppShell } from './src/navigation/AppShell';
import type { Services } from './src/services/Services';
import { ServicesContext } from './src/services/useServices';
import { AppStateContext, loadAppState, type AppState } from './src/store/appState';
import { loadFonts } from './src/theme/fonts';
import { SPLASH_COLOR } from './src/theme/palettes';

// Starts before the first render. If a font fails to load, the app still opens, in the system font.
const fontsSettled = Promise.allSettled([loadFonts()]);

export function App({ services, onReady }: { services: Services; onReady?: () => void }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [appState, setAppState] = useState<AppState | null>(null);

  useEffect(() => {
    void Promise.all([fontsSettled, loadAppState(services)]).then(([, state]) => setAppState(state));
  }, [services]);

  useEffect(() => appState?.writeQueue.cancelRetry, [appState]);

  useEffect(() => {
    if (appState) onReady?.();
  }, [appState, onReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <AppStateContext value={appState}>{appState ? <AppShell /> : null}</AppStateContext>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: SPLASH_COLOR } });
