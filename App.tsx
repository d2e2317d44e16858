import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppearanceProvider } from './src/components/app/AppearanceProvider';
import { HyphenationProvider } from './src/components/app/HyphenationProvider';
import { RecoveryView } from './src/components/app/RecoveryView';
import { RenderErrorBoundary } from './src/components/app/RenderErrorBoundary';
import { DoubleTapShield } from './src/components/ui/DoubleTapShield';
import { useAppLifecycle } from './src/components/app/useAppLifecycle';
import { useAppStartup } from './src/components/app/useAppStartup';
import { useToastTimeout } from './src/components/app/useToastTimeout';
import { useReminderSchedule } from './src/components/plan/useReminderSchedule';
import { DependencyContext, type AppDependencies } from './src/hooks/useStores';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Services } from './src/services/services';

void preventAutoHideAsync();

/** A leaf component, so that the subscriptions of these hooks re-render no screen. */
function BackgroundEffects(): null {
  useAppLifecycle();
  useReminderSchedule();
  useToastTimeout();
  return null;
}

function LoadedApp({ services, stores }: AppDependencies): ReactNode {
  const dependencies = useMemo(() => ({ services, stores }), [services, stores]);
  const theme = useStore(stores.settings, (settings) => settings.theme);
  const language = useStore(stores.settings, (settings) => settings.language);
  // Outside the error boundary, because a damaged pack can make the first render fail.
  useEffect(() => {
    void stores.content.verifyInstalledPack();
  }, [stores]);
  return (
    <DependencyContext value={dependencies}>
      <AppearanceProvider theme={theme} language={language}>
        <RenderErrorBoundary onError={stores.simulation.pauseSimulation}>
          <HyphenationProvider>
            <KeyboardProvider>
              <AppNavigation />
            </KeyboardProvider>
          </HyphenationProvider>
          <BackgroundEffects />
        </RenderErrorBoundary>
      </AppearanceProvider>
    </DependencyContext>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const { startup, retryStartup, skipFailedReads } = useAppStartup(services);
  if (startup.status === 'loading') return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {startup.status === 'ready' ? (
          <LoadedApp services={services} stores={startup.stores} />
        ) : (
          <AppearanceProvider theme="dark" language="system">
            <RecoveryView
              reason={startup.reason}
              onRetry={retryStartup}
              onSkip={startup.reason === 'stillUnreadable' ? skipFailedReads : undefined}
            />
          </AppearanceProvider>
        )}
      </SafeAreaProvider>
      <DoubleTapShield />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
